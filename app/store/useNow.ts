import { useEffect, useState } from 'react';

import { selectClockOffset } from './syncStatusSlice';
import { useAppSelector } from './hooks';

const TICK_INTERVAL_MS = 30_000;

/** The time by the server's clock, refreshed often enough for labels such as "2 min" and "Today". */
export function useNow(): number {
  const [phoneTime, setPhoneTime] = useState(Date.now);
  const clockOffsetMs = useAppSelector(selectClockOffset);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return phoneTime + clockOffsetMs;
}
