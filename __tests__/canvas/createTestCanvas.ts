import type { Camera, Point, Size } from '@inkhall/core/geometry/types';
import { createCanvasController } from '../../src/features/canvas/createCanvasController';
import type { CanvasController } from '../../src/features/canvas/types';
import type { PointerSignal } from '../../src/features/canvas/worklets/touchHandlers';
import type { ProjectSession } from '../../src/features/sync/types';

export const PHONE_SIZE = { width: 390, height: 844 };

const openCanvases: CanvasController[] = [];

afterEach(() => openCanvases.splice(0).forEach(canvas => canvas.dispose()));

interface TestCanvasOptions {
  size?: Size;
  /** By default, screen and world coordinates are equal. Null keeps the project's opening camera. */
  camera?: Camera | null;
}

type PointerOptions = Partial<Pick<PointerSignal, 'pressure' | 'isStylus' | 'timestampMs'>>;

/** Creates a real canvas controller with no view. It is disposed after each test. */
export function createTestCanvas(
  session: ProjectSession,
  {
    size = PHONE_SIZE,
    camera = { x: size.width / 2, y: size.height / 2, zoom: 1 },
  }: TestCanvasOptions = {},
) {
  const canvas = createCanvasController({ session });
  openCanvases.push(canvas);
  canvas.internals.camera.setSize(size);
  if (camera) {
    canvas.moveCamera(camera, 0);
    canvas.internals.camera.settleCamera();
  }

  /** Sends what the UI thread would for one pointer, synchronously. `cancel` is a second finger. */
  function sendPointer(
    phase: PointerSignal['phase'],
    screenPoint: Point,
    options?: PointerOptions,
  ) {
    canvas.internals.touchChannel.onPointerSignal({
      phase,
      screenPoint,
      gestureId: 1,
      pressure: 0.5,
      isStylus: false,
      timestampMs: Date.now(),
      ...options,
    });
  }

  return {
    canvas,
    sendPointer,
    /** Moves the camera as a pan or pinch does. */
    moveCameraManually: (newCamera: Camera) =>
      canvas.internals.camera.moveCamera(newCamera, 0, true),
    resizeCanvas: (newSize: Size) => canvas.internals.camera.setSize(newSize),
  };
}
