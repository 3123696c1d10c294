import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { useFeedbackDraft } from '../hooks/useFeedbackDraft';

/** While there is a draft, asks before any navigation removes the screen. */
export function DiscardFeedbackGuard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useRootNavigation();
  const { text, discardDraft } = useFeedbackDraft();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(text.trim() !== '', ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  function handleDiscard(): void {
    discardDraft();
    setPreventedAction(null);
    if (preventedAction) {
      navigation.dispatch(preventedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={preventedAction !== null}
      isDestructive
      title={t('feedback.discardTitle')}
      message={t('feedback.discardMessage')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('feedback.keepWriting')}
      onConfirm={handleDiscard}
      onCancel={() => setPreventedAction(null)}
    />
  );
}
