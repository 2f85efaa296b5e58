import { onSchedule } from 'firebase-functions/scheduler';
import { endEmptyLessons } from './billing/endEmptyLessons';
import { sweepBoards } from './boards/sweep';
import { sweepCalls } from './call/sweep';
import { finishAll } from './lib/finishAll';
import { sweepFollowUps } from './lib/followUps';
import { sweepMedia } from './media/sweep';

/** All timed work. Each part is a plain function of the time. */
export const sweep = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300, memory: '1GiB' },
  () => {
    const now = new Date();
    return finishAll([
      endEmptyLessons(now),
      sweepCalls(now),
      sweepFollowUps(now),
      sweepBoards(now),
      sweepMedia(now),
    ]);
  },
);
