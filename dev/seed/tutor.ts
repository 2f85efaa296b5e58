import { setDefaultPackage } from '@/domain/billing/contracts';
import { saveWrapUp } from '@/domain/wrapUp/contracts';
import { addPackage } from '../../tests/support/billing';
import { addParent, addStudent, linkLogin } from '../../tests/support/people';
import { createPerson } from '../node/client';
import { inDays, settle, teachWeekly, timezone } from './timetable';
import { drawWithThumbnail, drawWorksheet, EQUATIONS, PYTHAGORAS, QUADRATICS } from './worksheets';

/** An independent maths tutor, some weeks into a term. */
export async function seedTutor(logins) {
  const teacher = await createPerson('teacher', { ...logins.teacher, timezone });
  const parent = await createPerson('parent', { ...logins.parent, timezone });
  const student = await createPerson('student', { ...logins.student, timezone });
  const { practiceId, uid: teacherId } = teacher;

  const packageId = await addPackage(teacher);
  await teacher.call(setDefaultPackage, { practiceId, teacherId, packageId });
  const exam = await addPackage(teacher, { name: 'Exam preparation', amountMinor: 5200 });
  const junior = await addPackage(teacher, {
    name: 'Junior',
    basis: 'per_lesson',
    amountMinor: 2500,
  });

  const grace = await addParent(teacher, { name: parent.name });
  const anna = await addParent(teacher, { name: 'Anna Kowalska', email: 'anna@chalkhour.test' });
  const leo = await addStudent(teacher, { name: student.name, parentId: grace.id });
  const ada = await addStudent(teacher, {
    name: 'Ada Okafor',
    parentId: grace.id,
    packageId: junior,
  });
  const michal = await addStudent(teacher, { name: 'Michał Kowalski', parentId: anna.id });
  const sofia = await addStudent(teacher, { name: 'Sofía Marín', packageId: exam });

  const templateId = await drawWorksheet(teacher, PYTHAGORAS, 'template', drawWithThumbnail);
  const boardId = await drawWorksheet(teacher, QUADRATICS, 'board', drawWithThumbnail);
  const weekly = (title, { id }, slot) =>
    teachWeekly(teacher, { title, studentIds: [id], ...slot });
  const { last, next } = await weekly('Geometry', leo, { day: 0, time: '17:00', templateId });
  await weekly('Times tables', ada, { day: 0, time: '16:00', plannedMinutes: 45 });
  const algebra = await weekly('Algebra', michal, { day: 1, time: '15:30', inNotebook: true });
  await drawWithThumbnail(teacher, algebra.next.boardId, EQUATIONS);
  await weekly('Calculus', sofia, { day: 5, time: '18:00', plannedMinutes: 90 });

  await settle(teacher, grace, -6500);
  await settle(teacher, anna);
  await settle(teacher, sofia, 23400);
  await linkLogin(teacher, grace, parent);
  await linkLogin(teacher, leo, student);
  await teacher.call(saveWrapUp, {
    lessonId: last.id,
    summary: 'Angles in triangles. Leo now spots the isosceles ones by himself.',
    homework: 'Finish questions 4 to 7.',
    dueDate: inDays(1),
    notes: 'Rushes the last line of working.',
  });
  return { teacher, parent, student, grace, leo, last, next, boardId };
}
