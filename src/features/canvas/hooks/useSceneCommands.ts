import { drawScene } from '@inkhall/core/drawing/drawItems';
import { getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { DrawCommand, Surface } from '@inkhall/core/drawing/types';
import { hasBoundsOverlap } from '@inkhall/core/geometry/bounds';
import type { Scene } from '@inkhall/core/scene/Scene';
import { throttle } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { CanvasController } from '../types';
import { useDrawOptions } from './useDrawOptions';

const REDRAW_INTERVAL_MS = 1000;

/** Returns the commands that draw `scene` on `surface`. With `canvas` they follow edits, at intervals. */
export function useSceneCommands(
  scene: Scene,
  surface: Surface,
  canvas?: CanvasController,
): DrawCommand[] {
  const drawOptions = useDrawOptions(scene, canvas);
  const [commands, setCommands] = useState<DrawCommand[]>([]);

  useEffect(() => {
    const surfaceBounds = getSurfaceBounds(surface);
    const redrawScene = throttle(
      () => setCommands(drawScene(surface, drawOptions)),
      REDRAW_INTERVAL_MS,
    );
    redrawScene();
    const unsubscribe = canvas?.internals.renderer.invalidations.subscribe(changedBounds => {
      if (changedBounds.some(bounds => hasBoundsOverlap(bounds, surfaceBounds))) {
        redrawScene();
      }
    });
    return () => {
      unsubscribe?.();
      redrawScene.cancel();
    };
  }, [canvas, surface, drawOptions]);

  return commands;
}
