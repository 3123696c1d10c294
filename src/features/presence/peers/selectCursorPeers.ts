import { isPointInBounds } from '@inkhall/core/geometry/bounds';
import type { Bounds } from '@inkhall/core/geometry/types';
import { sortBy } from 'es-toolkit';
import type { PresentPeer, Roster } from './Roster';

/** More labels would cover a phone's screen, and each cursor adds work to every camera frame. */
export const MAX_CURSORS = 16;

interface CursorSelection {
  roster: Roster;
  ownUserId: string;
  visibleBounds: Bounds;
  previousPeers: PresentPeer[];
}

/**
 * Returns the peers whose cursors are drawn, in roster order. Above MAX_CURSORS it prefers the
 * presenter, then cursors on screen, and among those the ones that are already drawn.
 */
export function selectCursorPeers({
  roster,
  ownUserId,
  visibleBounds,
  previousPeers,
}: CursorSelection): PresentPeer[] {
  const { peers, presenter } = roster.state.getState();
  const candidates = peers.filter(peer => peer.userId !== ownUserId && !peer.isCursorHidden);
  const previousIds = new Set(previousPeers.map(peer => peer.connectionId));

  function isOnScreen({ connectionId }: PresentPeer): boolean {
    const event = roster.getLastEvent(connectionId);
    return event !== undefined && isPointInBounds(event, visibleBounds);
  }

  const selectedPeers = sortBy(candidates, [
    peer => peer.connectionId !== presenter?.connectionId,
    peer => !isOnScreen(peer),
    peer => !previousIds.has(peer.connectionId),
  ]).slice(0, MAX_CURSORS);
  return candidates.filter(peer => selectedPeers.includes(peer));
}
