import { onSchedule } from 'firebase-functions/scheduler';
import { sweepBoards } from './boards/sweep';
import { sweepCalls } from './call/sweep';
import { sweepMedia } from './media/sweep';

/** All timed work. Each part is a plain function of the time, and one failing stops no other. */
export const sweep = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300, memory: '1GiB' },
  async () => {
    const now = new Date();
    const results = await Promise.allSettled([sweepCalls(now), sweepBoards(now), sweepMedia(now)]);
    const failures = results.flatMap((result) => ('reason' in result ? [result.reason] : []));
    if (failures.length > 0) throw new AggregateError(failures, 'Part of the sweep failed.');
  },
);
