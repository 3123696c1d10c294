import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import { useConnection, useConnectionState } from './useConnection';

interface ChangeServer {
  isConfirming: boolean;
  pendingOpCount: number;
  requestChange(): void;
  confirmChange(): void;
  cancelChange(): void;
}

/** Removes the server at once, unless edits are unsynced or its identity has changed. */
export function useChangeServer(countPendingOps: () => Promise<number>): ChangeServer {
  const { t } = useTranslation('connection');
  const connection = useConnection();
  const { blockReason } = useConnectionState();
  const toasts = useToasts();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleError(): void {
    toasts.showToast({ message: t('failures.storageFailed') });
  }

  const removal = useMutation({
    mutationFn: () => connection.removeServer(),
    onError: handleError,
  });
  const pendingOpCheck = useMutation({
    mutationFn: () => countPendingOps(),
    onSuccess(pendingOpCount) {
      if (pendingOpCount > 0 || blockReason === 'pinMismatch') {
        setIsConfirming(true);
      } else {
        removal.mutate();
      }
    },
    onError: handleError,
  });

  return {
    isConfirming,
    pendingOpCount: pendingOpCheck.data ?? 0,
    requestChange: pendingOpCheck.mutate,
    confirmChange: removal.mutate,
    cancelChange: () => setIsConfirming(false),
  };
}
