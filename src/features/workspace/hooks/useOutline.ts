import { throttle } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { CanvasController } from '../../canvas/types';
import { buildOutline, type OutlineSection } from '../outline/buildOutline';

const REBUILD_INTERVAL_MS = 1_000;

/** Returns the outline of the board, rebuilt at most once per REBUILD_INTERVAL_MS while items change. */
export function useOutline({ scene, sceneChanges }: CanvasController): OutlineSection[] {
  const [sections, setSections] = useState(() => buildOutline(scene));

  useEffect(() => {
    const rebuildOutline = throttle(() => setSections(buildOutline(scene)), REBUILD_INTERVAL_MS);
    const unsubscribe = sceneChanges.subscribe(rebuildOutline);
    return () => {
      unsubscribe();
      rebuildOutline.cancel();
    };
  }, [scene, sceneChanges]);

  return sections;
}
