import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { dateOf, daysRange, MINUTE_MS } from '@/domain/time';
import { useDateFormats } from '@/state/session';

/** The time, renewed as each minute begins and when the app comes back to the front. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = () => setNow(new Date());
    const timer = setTimeout(renew, MINUTE_MS - (Date.now() % MINUTE_MS));
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now]);
  return now;
}

/** The viewer's day: its date, and the instants at which it begins and ends. */
export function useToday() {
  const { timeZone } = useDateFormats();
  const date = dateOf(useNow(), timeZone);
  return useMemo(() => ({ date, ...daysRange(date, date, timeZone) }), [date, timeZone]);
}
