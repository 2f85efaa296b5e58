import { adminAuth, adminDb } from '../node/admin';
import { closeClients } from '../node/client';
import { seedCentre } from './centre';
import { LOGINS } from './logins';
import { seedTutor } from './tutor';

async function seedOnce() {
  const finished = adminDb.doc('demo/seeded');
  if ((await finished.get()).exists) return;
  console.log('Filling in a demo practice…');
  // An interrupted run may have left these behind.
  const { users } = await adminAuth.getUsers(Object.values(LOGINS).map(({ email }) => ({ email })));
  for (const { uid } of users) await adminAuth.deleteUser(uid);

  await seedTutor(LOGINS);
  await seedCentre(LOGINS);
  await finished.set({ at: new Date() });
  await closeClients();
}

void seedOnce().then(() => process.exit());
