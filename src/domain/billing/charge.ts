import type { Rate } from './ratePackage';
import type { Attendance } from './record';

/** An hourly charge is rounded half up. Adding before dividing keeps the arithmetic exact. */
export const priceOf = ({ basis, rateMinor }: Rate, minutes: number) =>
  basis === 'hourly' ? Math.floor((rateMinor * minutes + 30) / 60) : rateMinor;

export const chargeFor = (rate: Rate | null, minutes: number, attendance: Attendance) =>
  rate && attendance !== 'absentWaived' ? priceOf(rate, minutes) : 0;
