import type { Point } from '@inkhall/core/geometry/types';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  startMomentum,
  stopCameraAnimation,
  updateCamera,
  type CameraChannel,
} from './cameraDriver';
import {
  addTouches,
  getGestureCamera,
  getReleaseVelocity,
  moveTouches,
  removeTouches,
  startPan,
  startTool,
  type Gesture,
  type Touch,
  type Viewport,
} from './touchTracker';

export interface PointerSignal {
  phase: 'down' | 'move' | 'up' | 'cancel';
  gestureId: number;
  screenPoint: Point;
  pressure: number;
  isStylus: boolean;
  timestampMs: number;
}

/** What the UI thread, which receives touches, shares with the JavaScript thread. */
export interface TouchChannel {
  camera: CameraChannel;
  gestureValue: SharedValue<Gesture>;
  stylusPressure: SharedValue<number>;
  onPointerSignal: (signal: PointerSignal) => void;
}

export const DEFAULT_PRESSURE = 0.5;

function getViewport({ camera }: TouchChannel): Viewport {
  'worklet';
  return { camera: camera.cameraValue.get(), size: camera.sizeValue.get() };
}

function sendPointerSignal(
  channel: TouchChannel,
  phase: PointerSignal['phase'],
  gesture: Gesture,
): void {
  'worklet';
  scheduleOnRN(channel.onPointerSignal, {
    phase,
    gestureId: gesture.id,
    screenPoint: { x: gesture.lastPoint.x, y: gesture.lastPoint.y },
    pressure: gesture.isStylus ? channel.stylusPressure.get() : DEFAULT_PRESSURE,
    isStylus: gesture.isStylus,
    timestampMs: Date.now(),
  });
}

/** Stores `gesture`, and signals the start, movement and end of its `tool` mode. */
function commitGesture(channel: TouchChannel, gesture: Gesture): void {
  'worklet';
  const previousGesture = channel.gestureValue.get();
  channel.gestureValue.set(gesture);
  channel.camera.isHeld.set(gesture.mode === 'pan' || gesture.touches.length > 1);
  if (previousGesture.mode !== 'tool') {
    if (gesture.mode === 'tool') {
      sendPointerSignal(channel, 'down', gesture);
    }
  } else if (gesture.mode !== 'tool') {
    sendPointerSignal(channel, gesture.mode === 'released' ? 'up' : 'cancel', previousGesture);
  } else if (gesture.lastPoint !== previousGesture.lastPoint) {
    sendPointerSignal(channel, 'move', gesture);
  }
}

function applyGestureCamera({ camera }: TouchChannel, gesture: Gesture): void {
  'worklet';
  const gestureCamera = getGestureCamera(gesture, camera.sizeValue.get());
  if (gestureCamera) {
    stopCameraAnimation(camera);
    updateCamera(camera, gestureCamera, true);
  }
}

export function handleTouchesDown(channel: TouchChannel, touches: Touch[]): void {
  'worklet';
  stopCameraAnimation(channel.camera);
  commitGesture(channel, addTouches(channel.gestureValue.get(), touches, getViewport(channel)));
}

/** Follows the first `handleTouchesDown`, which on Android still has the previous gesture's pointer type. */
export function handleGestureBegin(channel: TouchChannel, isStylus: boolean): void {
  'worklet';
  commitGesture(channel, startTool(channel.gestureValue.get(), isStylus, Date.now()));
}

export function handleTouchesMove(channel: TouchChannel, touches: Touch[]): void {
  'worklet';
  const gesture = moveTouches(channel.gestureValue.get(), touches, Date.now());
  commitGesture(channel, gesture);
  applyGestureCamera(channel, gesture);
}

export function handleTouchesUp(channel: TouchChannel, touches: Touch[]): void {
  'worklet';
  const previousGesture = channel.gestureValue.get();
  const gesture = removeTouches(previousGesture, touches, getViewport(channel));
  commitGesture(channel, gesture);
  if (previousGesture.mode === 'pan' && gesture.mode === 'idle') {
    startMomentum(channel.camera, getReleaseVelocity(gesture, Date.now()));
  }
}

export function handleTouchesCancel(channel: TouchChannel): void {
  'worklet';
  commitGesture(channel, { ...channel.gestureValue.get(), mode: 'idle', touches: [] });
}

/** The request comes from the JavaScript thread, so a quick flick may have ended before it arrives. */
export function handlePanRequest(channel: TouchChannel, gestureId: number): void {
  'worklet';
  const gesture = channel.gestureValue.get();
  if (gesture.id !== gestureId || (gesture.mode !== 'tool' && gesture.mode !== 'released')) {
    return;
  }
  const panGesture = startPan(gesture, getViewport(channel));
  commitGesture(channel, panGesture);
  applyGestureCamera(channel, panGesture);
  if (gesture.mode === 'released') {
    handleTouchesUp(channel, []);
  }
}
