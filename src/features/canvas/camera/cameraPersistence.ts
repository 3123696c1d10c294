import { clampZoom } from '@inkhall/core/geometry/camera';
import type { Camera } from '@inkhall/core/geometry/types';
import { z } from 'zod';
import type { ProjectLocalState } from '../../sync/types';

const CAMERA_KEY = 'camera';

const cameraSchema = z.object({
  x: z.number(),
  y: z.number(),
  zoom: z.number().transform(clampZoom),
});

/** Returns where the user left the project, or undefined when they have not moved its camera yet. */
export function loadCamera(localState: ProjectLocalState): Camera | undefined {
  return cameraSchema.safeParse(localState.getValue(CAMERA_KEY)).data;
}

export function saveCamera(localState: ProjectLocalState, camera: Camera): void {
  localState.setValue(CAMERA_KEY, camera);
}
