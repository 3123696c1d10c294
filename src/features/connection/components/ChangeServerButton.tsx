import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { useChangeServer } from '../hooks/useChangeServer';
import { useConnectionState } from '../hooks/useConnection';

export interface ChangeServerProps {
  /** Counts the pending ops of every account on this device. */
  countPendingOps: () => Promise<number>;
}

export function ChangeServerButton({ countPendingOps }: ChangeServerProps): ReactElement {
  const { t } = useTranslation('connection');
  const hasIdentityChanged = useConnectionState().blockReason === 'pinMismatch';
  const { isConfirming, pendingOpCount, requestChange, confirmChange, cancelChange } =
    useChangeServer(countPendingOps);
  const paragraphs = [
    hasIdentityChanged && t('changeServer.newKeyWarning'),
    pendingOpCount > 0 && t('changeServer.unsyncedEdits', { count: pendingOpCount }),
  ];

  return (
    <>
      <Button
        variant={hasIdentityChanged ? 'secondary' : 'link'}
        label={t('changeServer.action')}
        onPress={requestChange}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('changeServer.title')}
        message={paragraphs.filter(Boolean).join('\n\n')}
        confirmLabel={t(hasIdentityChanged ? 'changeServer.forgetKey' : 'changeServer.action')}
        isDestructive={hasIdentityChanged}
        onConfirm={confirmChange}
        onCancel={cancelChange}
      />
    </>
  );
}
