import { toScreenPoint } from '@inkhall/core/geometry/camera';
import type { Point } from '@inkhall/core/geometry/types';
import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { PresenceController } from '../createPresenceController';
import { CURSOR_IDLE_TIMEOUT_MS, type Roster } from '../peers/Roster';
import { UpdateCadence } from '../peers/UpdateCadence';

const IDLE_OPACITY = 0.45;

function getCursorPosition(roster: Roster, connectionId: string): Point {
  const { x = 0, y = 0 } = roster.getLastEvent(connectionId) ?? {};
  return { x, y };
}

/** Returns a style that glides to each position of a peer's cursor and dims when it rests, with no render. */
export function useCursorStyle(
  { canvas, roster }: PresenceController,
  connectionId: string,
): AnimatedStyle<ViewStyle> {
  const { cameraValue } = canvas;
  const size = useStore(canvas.state, state => state.size);
  const position = useSharedValue(getCursorPosition(roster, connectionId));
  const opacity = useSharedValue(1);

  useEffect(() => {
    const cadence = new UpdateCadence();
    const scheduleDimming = debounce(
      () => opacity.set(withTiming(IDLE_OPACITY)),
      CURSOR_IDLE_TIMEOUT_MS,
    );
    let target = getCursorPosition(roster, connectionId);
    position.set(target);
    scheduleDimming();

    const unsubscribe = roster.events.subscribe(({ connectionId: senderId, x, y }) => {
      if (senderId === connectionId && (x !== target.x || y !== target.y)) {
        target = { x, y };
        position.set(
          withTiming({ x, y }, { duration: cadence.recordUpdate(), easing: Easing.linear }),
        );
        opacity.set(1);
        scheduleDimming();
      }
    });
    return () => {
      unsubscribe();
      scheduleDimming.cancel();
    };
  }, [connectionId, opacity, position, roster]);

  return useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(position.get(), cameraValue.get(), size);
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });
}
