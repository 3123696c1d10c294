import { isPointInBounds } from '@inkhall/core/geometry/bounds';
import { sortBy } from 'es-toolkit';
import type { PresenceController } from '../createPresenceController';
import type { PresentPeer } from './Roster';

/** More labels would cover a phone's screen, and each cursor adds work to every camera frame. */
export const MAX_CURSORS = 16;

/**
 * Returns the peers whose cursors are drawn, in roster order. Above MAX_CURSORS it prefers the followed
 * user or else the presenter, then cursors on screen, then moving ones, then those already drawn.
 */
export function selectCursorPeers(
  { account, canvas, following, roster }: PresenceController,
  previousPeers: PresentPeer[],
): PresentPeer[] {
  const { peers, presenter } = roster.state.getState();
  const candidates = peers.filter(peer => peer.userId !== account.user.id && !peer.isCursorHidden);
  const preferredPeer = following.state.getState().followedPeer ?? presenter;
  const visibleBounds = canvas.getVisibleBounds();

  function isOnScreen({ connectionId }: PresentPeer): boolean {
    const event = roster.getLastEvent(connectionId);
    return event !== undefined && isPointInBounds(event, visibleBounds);
  }

  const selectedPeers = sortBy(candidates, [
    peer => peer.connectionId !== preferredPeer?.connectionId,
    peer => !isOnScreen(peer),
    peer => roster.isCursorIdle(peer.connectionId),
    peer => !previousPeers.includes(peer),
  ]).slice(0, MAX_CURSORS);
  return candidates.filter(peer => selectedPeers.includes(peer));
}
