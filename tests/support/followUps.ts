import { adminDb } from '../../dev/node/admin';
import { runSweep } from '../../dev/stack/sweep';
import { eventually } from './eventually';

/** Makes the follow-ups that are waiting for this id due, and has the sweep finish them. */
export async function finishFollowUps(id) {
  const waiting = async () =>
    (await adminDb.collection('followUps').get()).docs.filter((each) =>
      each.get('ids').includes(id),
    );
  const markers = await waiting();
  expect(markers).not.toHaveLength(0);
  await Promise.all(markers.map(({ ref }) => ref.update({ dueAt: new Date(0) })));
  await runSweep();
  await eventually(async () => expect((await waiting()).length).toBe(0));
}
