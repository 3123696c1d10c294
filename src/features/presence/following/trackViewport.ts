import { MIN_ZOOM } from '@inkhall/core/geometry/camera';
import { isSameViewport, type Viewport } from '@inkhall/core/protocol/realtime';
import type { Roster } from '../peers/Roster';
import { UpdateCadence } from '../peers/UpdateCadence';
import type { PresenceContext } from '../types';
import { getFollowerCamera } from './followerCamera';

const TRANSITION_DURATION_MS = 400;

/** Returns whether `connectionId` follows this device, directly or through other followers. */
function isFollowingOwnConnection(roster: Roster, connectionId: string): boolean {
  const chain = new Set([connectionId]);
  for (const followerId of chain) {
    chain.add(roster.getLastEvent(followerId)?.followedConnectionId ?? followerId);
  }
  const { ownConnectionId } = roster.state.getState();
  return ownConnectionId !== null && chain.has(ownConnectionId);
}

/** Keeps the camera on the viewport of `connectionId` until the returned function is called. */
export function trackViewport(
  { canvas, roster }: PresenceContext,
  connectionId: string,
): () => void {
  const cadence = new UpdateCadence();
  let trackedViewport: Viewport | undefined;

  function moveToViewport(durationMs: number): void {
    trackedViewport = roster.getLastEvent(connectionId)?.viewport;
    if (trackedViewport) {
      canvas.moveCamera(
        getFollowerCamera(trackedViewport, canvas.state.getState().size),
        durationMs,
      );
    }
  }

  function restoreZoomLimit(): void {
    const camera = canvas.getCamera();
    if (camera.zoom < MIN_ZOOM) {
      canvas.moveCamera({ ...camera, zoom: MIN_ZOOM }, TRANSITION_DURATION_MS);
    }
  }

  const cleanups = [
    restoreZoomLimit,
    roster.events.subscribe(event => {
      if (event.connectionId !== connectionId) {
        return;
      }
      const hasMoved = !trackedViewport || !isSameViewport(trackedViewport, event.viewport);
      // Two screens of different shapes that fit each other would zoom out without end.
      if (hasMoved && !isFollowingOwnConnection(roster, connectionId)) {
        moveToViewport(cadence.recordUpdate());
      }
    }),
    canvas.state.subscribe((current, previous) => {
      if (current.size !== previous.size) {
        moveToViewport(0);
      }
    }),
  ];
  moveToViewport(TRANSITION_DURATION_MS);
  return () => cleanups.forEach(cleanup => cleanup());
}
