import type { GestureResponderHandlers } from 'react-native';
import type { Period } from '@/domain/lessons/period';
import type { CalendarDays } from './hooks/useCalendarDays';

/** What the Calendar screen hands to each way of showing a period. */
export interface ViewProps {
  period: Period;
  /** The first day of each of its weeks. */
  weeks: string[];
  days: CalendarDays;
  /** Whose calendar it is, when an admin has chosen one teacher. */
  teacherId: string | undefined;
  swipe: GestureResponderHandlers;
  onChange: (period: Period) => void;
}
