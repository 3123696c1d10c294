import {
  getFittedCamera,
  getVisibleBounds,
  toScreenPoint,
  toWorldPoint,
} from '@inkhall/core/geometry/camera';
import type { Bounds, Camera, Point, Size } from '@inkhall/core/geometry/types';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { StoreApi } from 'zustand';
import { createEmitter } from '../../../shared/utils/emitter';
import type { CameraChange, CanvasState, FitOptions } from '../types';
import { animateCamera, type CameraChannel } from '../worklets/cameraDriver';

export const CAMERA_ANIMATION_MS = 350;
/** The camera is at rest once it is released and has not moved for this long. */
const CAMERA_SETTLE_MS = 100;

/** The JavaScript thread's side of the camera, which gestures and animations move on the UI thread. */
export class CameraController {
  readonly changes = createEmitter<CameraChange>();
  readonly channel: CameraChannel;
  private camera: Camera;
  private commandId = 0;
  private isMotionReduced = false;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly state: StoreApi<CanvasState>) {
    this.camera = state.getState().settledCamera;
    this.channel = {
      cameraValue: makeMutable(this.camera),
      sizeValue: makeMutable(this.getSize()),
      commandId: makeMutable(this.commandId),
      animationId: makeMutable(0),
      isHeld: makeMutable(false),
      onCameraReport: ({ commandId, ...change }) => {
        if (commandId === this.commandId) {
          this.applyChange(change);
        }
      },
    };
  }

  getCamera(): Camera {
    return this.camera;
  }

  getSize(): Size {
    return this.state.getState().size;
  }

  getVisibleBounds(): Bounds {
    return getVisibleBounds(this.camera, this.getSize());
  }

  toWorldPoint(screenPoint: Point): Point {
    return toWorldPoint(screenPoint, this.camera, this.getSize());
  }

  toScreenPoint(worldPoint: Point): Point {
    return toScreenPoint(worldPoint, this.camera, this.getSize());
  }

  setSize(size: Size): void {
    this.channel.sizeValue.set(size);
    this.state.setState({ size });
  }

  setMotionReduced(isMotionReduced: boolean): void {
    this.isMotionReduced = isMotionReduced;
  }

  moveCamera(camera: Camera, requestedDurationMs: number, isManual = false): void {
    const durationMs = this.isMotionReduced ? 0 : requestedDurationMs;
    this.commandId += 1;
    this.channel.commandId.set(this.commandId);
    if (durationMs > 0) {
      const animation = { camera, durationMs, isManual, commandId: this.commandId };
      scheduleOnUI(animateCamera, this.channel, animation);
    } else {
      this.channel.cameraValue.set(camera);
      this.applyChange({ camera, isManual });
    }
  }

  fitBounds(
    bounds: Bounds,
    { durationMs = CAMERA_ANIMATION_MS, ...options }: FitOptions = {},
  ): void {
    this.moveCamera(getFittedCamera(bounds, this.getSize(), options), durationMs);
  }

  settleCamera(): void {
    clearTimeout(this.settleTimer);
    this.state.setState({ settledCamera: this.camera, isCameraMoving: false });
  }

  /** Brings the camera to rest where it is, and ignores what the UI thread still reports. */
  dispose(): void {
    this.commandId += 1;
    this.settleCamera();
  }

  private scheduleSettling(): void {
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => this.settleIfReleased(), CAMERA_SETTLE_MS);
  }

  private settleIfReleased(): void {
    if (this.channel.isHeld.get()) {
      this.scheduleSettling();
    } else {
      this.settleCamera();
    }
  }

  private applyChange(change: CameraChange): void {
    this.camera = change.camera;
    if (!this.state.getState().isCameraMoving) {
      this.state.setState({ isCameraMoving: true });
    }
    this.scheduleSettling();
    this.changes.emit(change);
  }
}
