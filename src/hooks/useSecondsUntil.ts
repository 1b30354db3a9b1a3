import { useEffect, useState } from 'react';

/** The whole seconds until `deadlineMs` on the phone's clock, updated each second; at least 0. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.floor((deadlineMs - nowMs) / 1000));
}
