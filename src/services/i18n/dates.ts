import { formatMoment } from '@/domain/time';
import { deviceLocale, deviceUses24Hours } from '../device/locale';

export type DateFormats = ReturnType<typeof createDateFormats>;

function createDateFormats(timeZone: string) {
  const writer = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (date: Date) => {
      format ??= new Intl.DateTimeFormat(deviceLocale(), { ...options, timeZone });
      return formatMoment(format, date);
    };
  };
  const clock: Intl.DateTimeFormatOptions = deviceUses24Hours()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  return {
    timeZone,
    /** 18:00 */
    time: writer(clock),
    /** 9 Mar 2027 */
    date: writer({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** Tue 9 Mar */
    day: writer({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** Tuesday 9 March */
    longDay: writer({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Tue 9 Mar, 18:00 */
    dayAndTime: writer({ weekday: 'short', day: 'numeric', month: 'short', ...clock }),
    /** Tue */
    weekday: writer({ weekday: 'short' }),
    /** March 2027 */
    month: writer({ month: 'long', year: 'numeric' }),
    /** Mar */
    shortMonth: writer({ month: 'short' }),
  };
}

const byZone = new Map<string, DateFormats>();

export function dateFormatsIn(timeZone: string): DateFormats {
  const formats = byZone.get(timeZone) ?? createDateFormats(timeZone);
  byZone.set(timeZone, formats);
  return formats;
}
