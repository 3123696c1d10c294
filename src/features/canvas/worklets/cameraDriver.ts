import { interpolateCamera } from '@inkhall/core/geometry/camera';
import type { Camera, Point, Size } from '@inkhall/core/geometry/types';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface CameraReport {
  camera: Camera;
  isManual: boolean;
  /** The last command that the UI thread had applied. A report from before a newer command is stale. */
  commandId: number;
}

/** What the UI thread, which moves the camera, shares with the JavaScript thread. */
export interface CameraChannel {
  cameraValue: SharedValue<Camera>;
  sizeValue: SharedValue<Size>;
  commandId: SharedValue<number>;
  animationId: SharedValue<number>;
  /** Whether fingers are panning or pinching, even if they rest. */
  isHeld: SharedValue<boolean>;
  onCameraReport: (report: CameraReport) => void;
}

/** An animation to `camera`. A touch or a newer command ends it. */
interface CameraAnimation extends CameraReport {
  durationMs: number;
}

/** A shorter animation is one step of a continuous movement, such as following, so it does not ease. */
const MAX_LINEAR_DURATION_MS = 160;
const EASE_OUT_EXPONENT = 3;
const MOMENTUM_DURATION_MS = 750;
const MIN_MOMENTUM_POINTS_PER_MS = 0.25;

export function updateCamera(channel: CameraChannel, camera: Camera, isManual: boolean): void {
  'worklet';
  channel.cameraValue.set(camera);
  scheduleOnRN(channel.onCameraReport, { camera, isManual, commandId: channel.commandId.get() });
}

export function stopCameraAnimation(channel: CameraChannel): void {
  'worklet';
  channel.animationId.set(channel.animationId.get() + 1);
}

export function animateCamera(channel: CameraChannel, animation: CameraAnimation): void {
  'worklet';
  stopCameraAnimation(channel);
  const { camera, durationMs, isManual, commandId } = animation;
  const animationId = channel.animationId.get();
  const startCamera = channel.cameraValue.get();
  const startMs = Date.now();
  const exponent = durationMs > MAX_LINEAR_DURATION_MS ? EASE_OUT_EXPONENT : 1;

  function advanceAnimation(): void {
    if (channel.animationId.get() !== animationId || channel.commandId.get() !== commandId) {
      return;
    }
    const remainingFraction = 1 - Math.abs(Date.now() - startMs) / durationMs;
    if (remainingFraction <= 0) {
      updateCamera(channel, camera, isManual);
      return;
    }
    const easedFraction = 1 - remainingFraction ** exponent;
    updateCamera(channel, interpolateCamera(startCamera, camera, easedFraction), isManual);
    requestAnimationFrame(advanceAnimation);
  }
  requestAnimationFrame(advanceAnimation);
}

/** Lets the camera glide to rest from `velocity`, in points per millisecond. */
export function startMomentum(channel: CameraChannel, velocity: Point): void {
  'worklet';
  if (Math.hypot(velocity.x, velocity.y) < MIN_MOMENTUM_POINTS_PER_MS) {
    return;
  }
  const { x, y, zoom } = channel.cameraValue.get();
  // Over this distance the eased animation starts at exactly `velocity`.
  const scale = MOMENTUM_DURATION_MS / EASE_OUT_EXPONENT / zoom;
  const camera = { x: x - velocity.x * scale, y: y - velocity.y * scale, zoom };
  animateCamera(channel, {
    camera,
    durationMs: MOMENTUM_DURATION_MS,
    isManual: true,
    commandId: channel.commandId.get(),
  });
}
