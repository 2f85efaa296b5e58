import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0]?.timeZone ?? 'UTC';

/** The app speaks English, and writes dates and numbers as the device's region does. */
export function deviceLocale(): string {
  const region = getLocales()[0]?.regionCode ?? '';
  return /^[A-Z]{2}$/.test(region) ? `en-${region}` : 'en-GB';
}

export const deviceUses24Hours = (): boolean => getCalendars()[0]?.uses24hourClock ?? true;
