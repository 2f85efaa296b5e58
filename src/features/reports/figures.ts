import type { Takings } from '@/domain/billing/summaries';
import { money, signedMoney } from '@/services/i18n/money';
import { duration } from './wording';

export const FIGURES = ['minutes', 'charge', 'adjustment', 'payment'] as const;

/** One figure of the summary: the whole month's, unless it names a teacher. */
export interface FigurePlace {
  figure: keyof Takings;
  month: string;
  teacherId?: string;
}

export function figureText(takings: Takings, figure: keyof Takings, currency: string): string {
  if (figure === 'minutes') return duration(takings.minutes);
  if (figure === 'adjustment') return signedMoney(takings.adjustment, currency);
  return money(Math.abs(takings[figure]), currency);
}
