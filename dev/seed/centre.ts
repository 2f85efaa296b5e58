import { redeemLink } from '@/domain/accounts/contracts';
import { inviteTeacher, saveCentre } from '@/domain/organisation/contracts';
import { addPackage } from '../../tests/support/billing';
import { setPlan } from '../../tests/support/organisation';
import { addStudent, mailedLink } from '../../tests/support/people';
import { createPerson } from '../node/client';
import { settle, teachWeekly, timezone } from './timetable';

/** A small centre on the Organisation plan, whose admin also teaches. */
export async function seedCentre(logins) {
  const admin = await createPerson('teacher', { ...logins.admin, timezone });
  const staff = await createPerson('teacher', { ...logins.staff, timezone });
  const { practiceId } = admin;
  await admin.call(saveCentre, { practiceId, name: 'Northside Tutors', timezone });
  await setPlan(admin, 'active');
  await admin.call(inviteTeacher, { practiceId, email: staff.email });
  await staff.call(redeemLink, await mailedLink(staff.email));

  const packageId = await addPackage(admin, { name: 'One to one', amountMinor: 4500 });
  const classes = [
    { teacher: admin, name: 'Hana Sato', title: 'Essay writing', day: 0, time: '15:00' },
    { teacher: staff, name: 'Omar Haddad', title: 'Physics', day: 0, time: '15:30' },
    { teacher: staff, name: 'Freya Nilsen', title: 'Chemistry', day: 1, time: '17:00' },
  ];
  for (const [index, { teacher, name, ...slot }] of classes.entries()) {
    const student = await addStudent(admin, { name, packageId, teacherIds: [teacher.uid] });
    await teachWeekly(admin, { ...slot, teacherId: teacher.uid, studentIds: [student.id] });
    await settle(admin, student, -4500 * index);
  }
  return { admin, staff };
}
