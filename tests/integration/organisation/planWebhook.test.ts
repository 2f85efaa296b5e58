import { MINUTE_MS } from '@/domain/time';
import { practiceById } from '@/services/api/session.api';
import { LOOPBACK } from '../../../dev/addresses';
import { createPerson } from '../../../dev/node/client';
import { planEventRequest } from '../../../dev/standIns/planEvents';
import { createCentre } from '../../support/organisation';

let admin;
beforeEach(async () => {
  admin = await createCentre();
});

const minutesFromNow = (minutes) => new Date(Date.now() + minutes * MINUTE_MS);
const request = (status, options?) => planEventRequest(LOOPBACK, admin.practiceId, status, options);
const send = async (status, options?) => (await fetch(...request(status, options))).status;
const planStatus = async () =>
  (await admin.database.get(practiceById(admin.practiceId))).planStatus;

test('a signed event sets the plan', async () => {
  for (const status of ['past_due', 'cancelled', 'active']) {
    expect(await send(status)).toBe(200);
    expect(await planStatus()).toBe(status);
  }
});

test('a wrong, missing, stale or transplanted signature is refused', async () => {
  const [url, signed] = request('active');
  const body = signed.body.replace('active', 'cancelled');
  const statuses = [
    await send('cancelled', { secret: `whsec_${btoa('another secret')}` }),
    await send('cancelled', { sentAt: minutesFromNow(-6) }),
    (await fetch(url, { ...signed, body })).status,
    (await fetch(url, { method: 'POST', body })).status,
    (await fetch(url)).status,
  ];
  expect(statuses).toEqual([401, 401, 401, 401, 401]);
  expect(await planStatus()).toBe('active');
});

test('an event that arrives after a newer one is ignored', async () => {
  await send('cancelled', { happenedAt: minutesFromNow(2) });
  expect(await send('past_due', { happenedAt: minutesFromNow(1) })).toBe(200);
  expect(await planStatus()).toBe('cancelled');
});

test('a repeated event is ignored, even when another has the same time', async () => {
  const happenedAt = minutesFromNow(1);
  for (const status of ['past_due', 'cancelled', 'past_due']) await send(status, { happenedAt });
  expect(await planStatus()).toBe('cancelled');
});

test('an unknown status, a future time and a practice that is no centre are refused', async () => {
  expect(await send('trialling')).toBe(400);
  expect(await send('cancelled', { happenedAt: minutesFromNow(60) })).toBe(400);
  const tutor = await createPerson('teacher');
  expect((await fetch(...planEventRequest(LOOPBACK, tutor.practiceId, 'active'))).status).toBe(404);
  expect(await tutor.database.get(practiceById(tutor.practiceId))).toMatchObject({ plan: 'free' });
});
