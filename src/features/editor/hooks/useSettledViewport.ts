import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CanvasController } from '../../canvas/types';
import type { Viewport } from '../selection/selectionGeometry';

/** Returns the viewport as it was when the camera last came to rest, so a pan or pinch causes no render. */
export function useSettledViewport(canvas: CanvasController): Viewport {
  return useStore(
    canvas.state,
    useShallow(state => ({ camera: state.settledCamera, size: state.size })),
  );
}
