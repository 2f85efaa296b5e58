import { useState } from 'react';
import {
  monthOfDate,
  PERIOD_PRESETS,
  periodSchema,
  type Period,
  type PeriodPreset,
} from '@/domain/billing/period';
import { useToday } from './useToday';

export type PeriodChoice = ReturnType<typeof usePeriod>;

/** A period chosen by name or by its dates. While the dates make none, the last good one holds. */
export function usePeriod(initial: PeriodPreset) {
  const month = monthOfDate(useToday());
  const [preset, setPreset] = useState<PeriodPreset | 'custom'>(initial);
  const [period, setPeriod] = useState(PERIOD_PRESETS[initial](month));
  const [typed, setTyped] = useState(period);

  function type(dates: Period) {
    setTyped(dates);
    if (periodSchema.safeParse(dates).success) setPeriod(dates);
  }

  function choose(choice: typeof preset) {
    setPreset(choice);
    if (choice !== 'custom') type(PERIOD_PRESETS[choice](month));
  }

  return { period, preset, typed, choose, type };
}
