import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { ListRow } from '../../../shared/ui/ListRow';
import { useToasts } from '../../../shared/ui/toasts';
import { formatByteSize } from '@inkhall/core/text/formatByteSize';
import { useLocalCache } from '../hooks/useLocalCache';
import { usePendingOpCount } from '../hooks/usePendingOpCount';

export function ClearCacheRow(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const toasts = useToasts();
  const pendingOpCount = usePendingOpCount();
  const { sizeBytes, clearing } = useLocalCache();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const message = t('cache.message');

  function closeDialog(): void {
    clearing.reset();
    setIsDialogVisible(false);
  }

  function handleCleared(): void {
    closeDialog();
    toasts.showToast({ message: t('cache.done'), isSuccess: true });
  }

  return (
    <>
      <ListRow
        icon="mop"
        label={t('cache.label')}
        value={sizeBytes === undefined ? undefined : formatByteSize(sizeBytes, i18n.language)}
        hasChevron
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('cache.title')}
        message={
          pendingOpCount > 0
            ? `${message} ${t('cache.unsyncedEdits', { count: pendingOpCount })}`
            : message
        }
        confirmLabel={t('cache.confirm')}
        isLoading={clearing.isPending}
        errorMessage={clearing.error && t('cache.failed')}
        onConfirm={() => clearing.mutate(undefined, { onSuccess: handleCleared })}
        onCancel={closeDialog}
      />
    </>
  );
}
