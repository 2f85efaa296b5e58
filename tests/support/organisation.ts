import { FieldValue } from 'firebase-admin/firestore';
import { saveCentre } from '@/domain/organisation/contracts';
import { LOOPBACK } from '../../dev/addresses';
import { adminDb } from '../../dev/node/admin';
import { createPerson } from '../../dev/node/client';
import { sendPlanEvent } from '../../dev/standIns/planEvents';

export const setPlan = (admin, status) => sendPlanEvent(LOOPBACK, admin.practiceId, status);

/** The admin of a new centre with an active plan. */
export async function createCentre({ name = 'Daniel Reyes', timezone = 'Europe/Madrid' } = {}) {
  const admin = await createPerson('teacher', { name, timezone });
  await admin.call(saveCentre, {
    practiceId: admin.practiceId,
    name: 'Northside Tutors',
    timezone,
  });
  await setPlan(admin, 'active');
  return admin;
}

/** A new teacher on the admin's team and working there, as if they had accepted an invitation. */
export async function hireTeacher(admin, { name = 'Priya Nair', role = 'teacher' } = {}) {
  const { practiceId } = admin;
  const teacher = await createPerson('teacher', { name });
  const member = { role, displayName: name, email: teacher.email, defaultPackageId: null };
  await adminDb.doc(`organisations/${practiceId}/team/${teacher.uid}`).set(member);
  await adminDb.doc(`profiles/${teacher.uid}`).update({
    role,
    practiceId,
    orgId: practiceId,
    practiceIds: FieldValue.arrayUnion(practiceId),
  });
  return { ...teacher, practiceId, privatePracticeId: teacher.practiceId };
}
