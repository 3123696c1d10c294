import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import type { LocalWorkDialogState } from '../hooks/useLocalWorkDialog';
import { useSaveAsNewProject } from '../hooks/useSaveAsNewProject';
import type { ProjectSession } from '../types';

interface LocalWorkDialogProps {
  session: ProjectSession;
  dialog: LocalWorkDialogState;
}

/** Asks before work that only this device holds is saved as a new project or discarded. */
export function LocalWorkDialog({ session, dialog }: LocalWorkDialogProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { action, work, count, closeDialog } = dialog;
  const navigation = useRootNavigation();
  const saveMutation = useSaveAsNewProject(session);
  const subject = work === 'recoveredItems' ? 'items' : 'edits';

  function handleSave(): void {
    saveMutation.mutate(work, {
      onSuccess: newProject => navigation.replace('Workspace', { projectId: newProject.id }),
    });
  }

  function handleSaveCancel(): void {
    if (!saveMutation.isPending) {
      saveMutation.reset();
    }
    closeDialog();
  }

  function handleDiscard(): void {
    session.discardLocalWork(work);
    closeDialog();
  }

  return (
    <>
      <ConfirmDialog
        isVisible={action === 'save'}
        title={t('save.title')}
        message={t(`save.${subject}Message`)}
        confirmLabel={t('common:save')}
        isLoading={saveMutation.isPending}
        errorMessage={saveMutation.isError ? t('save.failed') : null}
        onConfirm={handleSave}
        onCancel={handleSaveCancel}
      />
      <ConfirmDialog
        isVisible={action === 'discard'}
        title={t(`discard.${subject}Title`, { count })}
        message={t('discard.message')}
        confirmLabel={t('common:discard')}
        isDestructive
        onConfirm={handleDiscard}
        onCancel={closeDialog}
      />
    </>
  );
}
