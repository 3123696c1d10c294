import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { TextDraft } from '../text/textDraft';
import type { Editor } from '../types';

/** Returns the open draft, or a committed one until the tiles show its text, which prevents flicker. */
export function useDisplayedDraft({ state, canvas }: Editor): TextDraft | null {
  const openDraft = useStore(state, ({ textDraft }) => textDraft);
  const [committedDraft, setCommittedDraft] = useState<TextDraft | null>(null);
  useEffect(
    () =>
      state.subscribe(({ textDraft }, previous) => {
        if (previous.textDraft && !textDraft) {
          setCommittedDraft(previous.textDraft);
          canvas.runAfterTileUpdate(() => setCommittedDraft(null));
        }
      }),
    [state, canvas],
  );
  return openDraft ?? committedDraft;
}
