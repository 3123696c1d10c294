import { useEffect, useId } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';

/** UIKit finishes even an unanimated dismissal asynchronously, and ignores a presentation until then. */
const DISMISSAL_DELAY_MS = 50;

/**
 * An iOS view controller presents one modal at a time. Sibling modals therefore share a
 * queue, and each modal gives the modals nested in it a new one.
 */
type ModalQueue = StoreApi<{ modalIds: string[] }>;

export function createModalQueue(): ModalQueue {
  return createStore(() => ({ modalIds: new Array<string>() }));
}

const [ModalQueueProvider, useModalQueue] = createRequiredContext<ModalQueue>('ModalQueue');
export { ModalQueueProvider };

/** Queues the calling component while it is mounted, and returns whether it is first. */
export function useIsFirstInModalQueue(): boolean {
  const queue = useModalQueue();
  const modalId = useId();

  useEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      setTimeout(() => {
        queue.setState(({ modalIds }) => ({ modalIds: modalIds.filter(id => id !== modalId) }));
      }, DISMISSAL_DELAY_MS);
    };
  }, [queue, modalId]);

  return useStore(queue, ({ modalIds }) => modalIds[0] === modalId);
}

export function useIsCoveredByModal(): boolean {
  return useStore(useModalQueue(), ({ modalIds }) => modalIds.length > 0);
}

/** Returns a function that runs its callback once the open modals are gone, as focusing an input below them requires. */
export function useRunAfterModals(): (callback: () => void) => void {
  const queue = useModalQueue();
  return callback => {
    const unsubscribe = queue.subscribe(({ modalIds }) => {
      if (modalIds.length === 0) {
        unsubscribe();
        callback();
      }
    });
  };
}
