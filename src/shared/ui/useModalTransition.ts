import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 160;

/** Returns true while `isVisible`, and afterwards until the exit transition has ended. */
export function useIsMountedForTransition(isVisible: boolean): boolean {
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) {
    setWasVisible(true);
  }

  const isExiting = wasVisible && !isVisible;
  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => setWasVisible(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return isVisible || wasVisible;
}

/** Returns a value that starts at 0, and animates to 1 while `isVisible` and back to 0 otherwise. */
export function useTransitionProgress(isVisible: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isVisible ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    progress.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isVisible, progress]);
  return progress;
}
