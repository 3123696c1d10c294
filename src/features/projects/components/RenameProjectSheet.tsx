import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/TextField';
import { useRenameProject } from '../hooks/useProjectMutations';
import { useProjectNameField } from '../hooks/useProjectNameField';
import type { ProjectModalProps } from '../types';
import { RequestBanner } from './RequestBanner';

/** Only Cancel discards the typed name; a sheet that was dismissed otherwise reopens with it. */
export function RenameProjectSheet({
  project,
  isVisible,
  onClose,
}: ProjectModalProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const { fieldProps, validateName, discardDraft } = useProjectNameField(project.name);
  const renaming = useRenameProject(project.id);

  function closeSheet(): void {
    renaming.reset();
    onClose();
  }

  function discardAndClose(): void {
    discardDraft();
    closeSheet();
  }

  function handleSubmit(): void {
    const name = validateName();
    if (name === project.name) {
      discardAndClose();
    } else if (name !== null && hasNetwork && !renaming.isPending) {
      renaming.mutate(name, { onSuccess: discardAndClose });
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={renaming.isPending ? noop : closeSheet}
      title={t('rename.title')}
      leadingAction={{
        label: t('common:cancel'),
        onPress: renaming.isPending ? noop : discardAndClose,
      }}
      footer={
        <>
          <RequestBanner offlineMessage={t('needsConnection.rename')} error={renaming.error} />
          <Button
            label={t('common:save')}
            isDisabled={!hasNetwork}
            isLoading={renaming.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <TextField {...fieldProps} autoFocus onSubmitEditing={handleSubmit} style={styles.field} />
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
