import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { ListRow } from '../../../shared/ui/ListRow';
import { useAuth } from '../../auth/hooks/useAuth';
import { useFeedbackDraft } from '../hooks/useFeedbackDraft';
import { usePendingOpCount } from '../hooks/usePendingOpCount';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const auth = useAuth();
  const pendingOpCount = usePendingOpCount();
  const { discardDraft } = useFeedbackDraft();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => auth.signOut(),
    onSuccess: discardDraft,
  });
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasPendingOps = pendingOpCount > 0;

  function closeDialog(): void {
    reset();
    setIsDialogVisible(false);
  }

  return (
    <>
      <ListRow
        icon="logout"
        color="error"
        label={t('signOut.label')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('signOut.title')}
        message={
          hasPendingOps
            ? t('signOut.unsyncedEdits', { count: pendingOpCount })
            : t('signOut.message')
        }
        confirmLabel={t(hasPendingOps ? 'signOut.discard' : 'signOut.label')}
        isLoading={isPending}
        errorMessage={error && t('signOut.failed')}
        onConfirm={mutate}
        onCancel={closeDialog}
      />
    </>
  );
}
