import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { NewProjectSheet } from './NewProjectSheet';

/** The header's "+" button with the sheet that it opens. */
export function NewProjectButton(): ReactElement {
  const { t } = useTranslation('projects');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        iconSize={28}
        color="primary"
        label={t('create.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <NewProjectSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
