import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { useToasts } from '../../../shared/ui/toasts';
import { describeRequestError } from '../api/describeRequestError';
import { useProjectListState } from '../hooks/useProjectListState';
import { useRemoveProject } from '../hooks/useProjectMutations';
import type { ProjectModalProps } from '../types';

interface RemoveProjectDialogProps extends ProjectModalProps {
  onRemoved: () => void;
}

/** Asks the owner to confirm deleting `project`, and any other member to confirm leaving it. */
export function RemoveProjectDialog({
  project,
  isVisible,
  onClose,
  onRemoved,
}: RemoveProjectDialogProps): ReactElement {
  const { t } = useTranslation('projects');
  const toasts = useToasts();
  const hasNetwork = useHasNetwork();
  const removalKind = project.role === 'owner' ? 'delete' : 'leave';
  const removal = useRemoveProject(project.id, removalKind);
  const { entries } = useProjectListState();
  const pendingOpCount =
    entries.find(entry => entry.project.id === project.id)?.pendingOpCount ?? 0;
  const { name } = project;
  const message = t(`${removalKind}.message`, { name });

  function handleSuccess(): void {
    toasts.showToast({ message: t(`${removalKind}.done`, { name }), isSuccess: true });
    onRemoved();
  }

  function handleConfirm(): void {
    if (hasNetwork) {
      removal.mutate(undefined, { onSuccess: handleSuccess });
    }
  }

  function handleCancel(): void {
    removal.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t(`${removalKind}.title`)}
      message={
        pendingOpCount > 0
          ? `${message} ${t('unsyncedEditsLost', { count: pendingOpCount })}`
          : message
      }
      confirmLabel={t(`${removalKind}.confirm`)}
      isLoading={removal.isPending}
      errorMessage={
        hasNetwork
          ? removal.error && describeRequestError(removal.error, t)
          : t(`needsConnection.${removalKind}`)
      }
      onConfirm={handleConfirm}
      onCancel={removal.isPending ? noop : handleCancel}
    />
  );
}
