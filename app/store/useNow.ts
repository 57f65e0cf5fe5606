import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time, refreshed often enough for labels such as "2 min" and "Today". */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
