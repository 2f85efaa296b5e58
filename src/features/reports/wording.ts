import { i18n } from '@/services/i18n';

/** 12 h 45 min */
export function duration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) return i18n.t('reports:hours', { hours });
  return i18n.t(hours === 0 ? 'reports:minutes' : 'reports:hoursAndMinutes', { hours, minutes });
}
