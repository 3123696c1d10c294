import {
  GestureStateManager,
  PointerType,
  useManualGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  handleGestureBegin,
  handleTouchesCancel,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
  type TouchChannel,
} from '../worklets/touchHandlers';

/** Tracks raw touches, because the stock pan and pinch gestures lose movement to their thresholds. */
export function useCanvasGesture(
  channel: TouchChannel,
): ReturnType<typeof useSimultaneousGestures> {
  const touchGesture = useManualGesture({
    onTouchesDown: event => {
      'worklet';
      handleTouchesDown(channel, event.changedTouches);
    },
    onBegin: event => {
      'worklet';
      handleGestureBegin(channel, event.pointerType === PointerType.STYLUS);
    },
    onTouchesMove: event => {
      'worklet';
      handleTouchesMove(channel, event.changedTouches);
    },
    onTouchesUp: event => {
      'worklet';
      handleTouchesUp(channel, event.changedTouches);
      if (channel.gestureValue.get().touches.length === 0) {
        // A manual gesture never ends by itself, and `onBegin` must run again for the next touch.
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      if (channel.gestureValue.get().touches.length > 0) {
        handleTouchesCancel(channel);
        GestureStateManager.fail(event.handlerTag);
      }
    },
  });

  // Only a pan gesture reports pressure.
  const pressureGesture = usePanGesture({
    minDistance: 0,
    onBegin: event => {
      'worklet';
      if (event.pointerType !== PointerType.STYLUS) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onUpdate: ({ stylusData }) => {
      'worklet';
      if (stylusData && stylusData.pressure > 0) {
        channel.stylusPressure.set(Math.min(stylusData.pressure, 1));
      }
    },
  });

  return useSimultaneousGestures(touchGesture, pressureGesture);
}
