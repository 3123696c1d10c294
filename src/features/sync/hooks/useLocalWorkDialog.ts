import { useState } from 'react';
import type { LocalWork, ProjectSession } from '../types';

interface DialogContent {
  /** Null while no dialog is shown. */
  action: 'save' | 'discard' | null;
  work: LocalWork;
  count: number;
}

export interface LocalWorkDialogState extends DialogContent {
  openDialog(action: 'save' | 'discard', work: LocalWork): void;
  closeDialog(): void;
}

/** Holds the state of a LocalWorkDialog. `work` and `count` stay set while it fades out. */
export function useLocalWorkDialog(session: ProjectSession): LocalWorkDialogState {
  const [content, setContent] = useState<DialogContent>({
    action: null,
    work: 'pendingOps',
    count: 0,
  });
  return {
    ...content,
    openDialog: (action, work) => setContent({ action, work, count: session.countLocalWork(work) }),
    closeDialog: () => setContent(current => ({ ...current, action: null })),
  };
}
