import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useToasts } from '../../../shared/ui/toasts';
import { useDocumentService } from '../documentService';

export interface ViewerAction {
  startAction: () => void;
  isRunning: boolean;
}

/** Runs `action` on demand and shows `failureMessage` if it fails. Closing the viewer aborts it. */
export function useViewerAction(
  action: (signal: AbortSignal) => Promise<void>,
  failureMessage: string,
): ViewerAction {
  const { logger } = useDocumentService();
  const toasts = useToasts();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: action,
    networkMode: 'always',
    onError: (error, signal) => {
      if (!signal.aborted) {
        logger.logError('A document viewer action failed', error);
        toasts.showToast({ message: failureMessage });
      }
    },
  });

  function startAction(): void {
    controllerRef.current = new AbortController();
    mutation.mutate(controllerRef.current.signal);
  }

  return { startAction, isRunning: mutation.isPending };
}
