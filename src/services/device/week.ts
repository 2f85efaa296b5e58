import { getCalendars, Weekday } from 'expo-localization';

/** Counted from Sunday as 0. A browser does not say, and gets Monday. */
export const deviceFirstWeekday = (): number =>
  (getCalendars()[0]?.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
