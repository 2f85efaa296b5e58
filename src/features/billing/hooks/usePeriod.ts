import { useState } from 'react';
import {
  PERIOD_PRESETS,
  periodSchema,
  type Period,
  type PeriodPreset,
} from '@/domain/billing/period';
import { monthOfDate } from '@/domain/time';
import { useLedgerToday } from './useLedgerToday';

export type PeriodChoice = ReturnType<typeof usePeriod>;

/** A period chosen by name or by its dates. While the dates make none, the last good one holds. */
export function usePeriod(initial: PeriodPreset) {
  const month = monthOfDate(useLedgerToday());
  const [preset, setPreset] = useState<PeriodPreset | 'custom'>(initial);
  const [custom, setCustom] = useState(PERIOD_PRESETS[initial](month));
  const [typed, setTyped] = useState(custom);
  const period = preset === 'custom' ? custom : PERIOD_PRESETS[preset](month);

  function type(dates: Period) {
    setTyped(dates);
    if (periodSchema.safeParse(dates).success) setCustom(dates);
  }

  function choose(choice: typeof preset) {
    setPreset(choice);
    type(period);
  }

  return { period, preset, typed, valid: typed === custom, choose, type };
}
