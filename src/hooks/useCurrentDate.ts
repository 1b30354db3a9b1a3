import { useEffect, useState } from 'react';

import { toIsoDate } from '../utils/dates';
import { useIsForeground } from './useIsForeground';

const UPDATE_INTERVAL_MS = 60_000;

/** The phone's calendar date, as "2027-07-02". It changes at midnight without a restart. */
export function useCurrentDate(): string {
  const isForeground = useIsForeground();
  const [currentDate, setCurrentDate] = useState(() => toIsoDate(new Date()));

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateDate = () => setCurrentDate(toIsoDate(new Date()));
    updateDate();
    const intervalId = setInterval(updateDate, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground]);

  return currentDate;
}
