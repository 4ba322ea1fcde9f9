import { MS_PER_MINUTE, type Instant } from '@daybyday/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current instant, updated on each new minute and on returning to the foreground. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setTimeout(updateNow, MS_PER_MINUTE - (now % MS_PER_MINUTE));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
