import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { PresenceController } from '../createPresenceController';
import type { PresentPeer } from '../peers/Roster';
import { selectCursorPeers } from '../peers/selectCursorPeers';

const SELECTION_INTERVAL_MS = 1_000;

/** Returns the peers whose cursors are drawn, and renders only when that set changes. */
export function useCursorPeers(presence: PresenceController): PresentPeer[] {
  const [cursorPeers, setCursorPeers] = useState<PresentPeer[]>([]);

  useEffect(() => {
    let previousPeers: PresentPeer[] = [];
    function updateSelection(): void {
      const peers = selectCursorPeers(presence, previousPeers);
      if (!shallow(peers, previousPeers)) {
        previousPeers = peers;
        setCursorPeers(peers);
      }
    }

    updateSelection();
    const unsubscribe = presence.roster.state.subscribe(updateSelection);
    const timer = setInterval(updateSelection, SELECTION_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [presence]);

  return cursorPeers;
}
