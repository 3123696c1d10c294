import { isPointInBox } from '@inkhall/core/geometry/boxes';
import { minBy } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import type { PresenceController } from '../createPresenceController';

interface ViewedFrame {
  title: string;
  position: number;
  frameCount: number;
}

/** Returns the innermost frame at the centre of the peer's viewport, or null. */
function findViewedFrame(
  { canvas, roster }: PresenceController,
  connectionId: string,
): ViewedFrame | null {
  const viewport = roster.getLastEvent(connectionId)?.viewport;
  const frames = canvas.scene.getFrames();
  const centeredFrames = viewport ? frames.filter(frame => isPointInBox(viewport, frame)) : [];
  const frame = minBy(centeredFrames, ({ w, h }) => w * h);
  return frame
    ? { title: frame.content.title, position: frames.indexOf(frame) + 1, frameCount: frames.length }
    : null;
}

export function useViewedFrame(
  presence: PresenceController,
  connectionId: string,
): ViewedFrame | null {
  const { canvas, roster } = presence;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const cleanups = [
        canvas.sceneChanges.subscribe(onChange),
        roster.events.subscribe(event => {
          if (event.connectionId === connectionId) {
            onChange();
          }
        }),
      ];
      return () => cleanups.forEach(cleanup => cleanup());
    },
    [canvas, connectionId, roster],
  );
  const selectFrame = useShallow((id: string) => findViewedFrame(presence, id));
  return useSyncExternalStore(subscribe, () => selectFrame(connectionId));
}
