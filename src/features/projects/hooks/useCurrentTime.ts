import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time for relative dates, updated while the calling screen is focused. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
