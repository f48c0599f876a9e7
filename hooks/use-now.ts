import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/shared/units';

/** Returns the current time, updated once a minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
