import { getDistance } from '@inkhall/core/geometry/points';
import type { Editor } from '../types';
import { getEditingCamera, layoutDraft } from './draftLayout';

const CAMERA_DURATION_MS = 250;
/** In screen points. */
const MIN_CAMERA_SHIFT = 0.5;

function revealDraft({ canvas, state }: Editor): void {
  const { textDraft, controlsHeight } = state.getState();
  if (textDraft === null) {
    return;
  }
  const camera = canvas.getCamera();
  const viewport = { camera, size: canvas.state.getState().size };
  const target = getEditingCamera(layoutDraft(textDraft), viewport, controlsHeight);
  if (target.zoom !== camera.zoom || getDistance(target, camera) * camera.zoom > MIN_CAMERA_SHIFT) {
    canvas.moveCamera(target, CAMERA_DURATION_MS);
  }
}

/** Moves the camera to the draft when it changes or the keyboard resizes the canvas. Returns the functions that unsubscribe. */
export function keepDraftVisible(editor: Editor): (() => void)[] {
  return [
    editor.state.subscribe((state, previous) => {
      if (
        state.textDraft !== previous.textDraft ||
        state.controlsHeight !== previous.controlsHeight
      ) {
        revealDraft(editor);
      }
    }),
    editor.canvas.state.subscribe((state, previous) => {
      if (state.size !== previous.size) {
        revealDraft(editor);
      }
    }),
  ];
}
