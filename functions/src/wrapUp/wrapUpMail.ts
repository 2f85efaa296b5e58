import { recordIdOf } from '@/domain/billing/ids';
import { balanceSchema, type Balance } from '@/domain/billing/ledger';
import { formatMoney } from '@/domain/billing/money';
import { lessonRecordSchema, recordPath } from '@/domain/billing/record';
import { byStart, lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import type { Contact } from '@/domain/people/contact';
import { dateOf } from '@/domain/time';
import type { WrapUp } from '@/domain/wrapUp/wrapUp';
import { db } from '../lib/admin';
import { findRow, listRows } from '../lib/documents';
import { writeBalance, writeDay, writeMoment, writeNames } from '../mail/wording';
import type { Fact, Message } from '../mail/message';
import type { Recipient } from '../mail/recipients';
import { lessonLink } from '../mail/send';

async function chargeFacts(lesson: Lesson, student: Contact, payerId: string): Promise<Fact[]> {
  const path = recordPath(recordIdOf(lesson.id, student.id));
  const record = await findRow(lessonRecordSchema, path);
  if (record?.payerId !== payerId || !record.currency) return [];
  const label = `Charge for ${student.name}, ${record.actualMinutes} min`;
  return [[label, formatMoney(record.amountMinor, record.currency)]];
}

const balanceFact = ({ amountMinor, currency }: Balance): Fact => [
  'Balance',
  writeBalance(amountMinor, currency),
];

async function moneyFacts(lesson: Lesson, { isPayer, contactId, students }: Recipient) {
  if (!isPayer) return [];
  const [balances, ...charges] = await Promise.all([
    listRows(balanceSchema, db.collection('balances').where('accountId', '==', contactId)),
    ...students.map((student) => chargeFacts(lesson, student, contactId)),
  ]);
  return [...charges.flat(), ...balances.map(balanceFact)];
}

async function nextLessonFacts({ students, timezone }: Recipient): Promise<Fact[]> {
  const ahead = db
    .collection('lessons')
    .where('state', '==', 'scheduled')
    .where('startAt', '>=', new Date())
    .orderBy('startAt')
    .limit(1);
  const each = students.map(({ id }) =>
    listRows(lessonSchema, ahead.where('studentIds', 'array-contains', id)),
  );
  const [next] = (await Promise.all(each)).flat().sort(byStart);
  return [['Next lesson', next ? writeMoment(next.startAt, timezone) : 'Not booked yet']];
}

interface WrapUpMail {
  lesson: Lesson;
  wrapUp: WrapUp;
  recipient: Recipient;
  pdf: Buffer | null;
}

export async function wrapUpMail({ lesson, wrapUp, recipient, pdf }: WrapUpMail): Promise<Message> {
  const { summary, homework, dueDate } = wrapUp;
  const { timezone, students } = recipient;
  const taughtAt = lesson.startedAt ?? lesson.startAt;
  const day = writeDay(taughtAt, timezone);
  const due = dueDate ? `, due ${writeDay(new Date(dueDate), 'UTC')}` : '';
  const facts = await Promise.all([moneyFacts(lesson, recipient), nextLessonFacts(recipient)]);
  const filename = `Lesson pages ${dateOf(taughtAt, timezone)}.pdf`;
  return {
    to: recipient.email,
    subject: `Lesson summary: ${lesson.title}, ${day}`,
    heading: lesson.title,
    blocks: [
      `${writeNames(students)} with ${lesson.teacherName}, ${day}.`,
      summary !== '' && { title: 'Summary', text: summary },
      homework !== '' && { title: `Homework${due}`, text: homework },
      pdf && 'The pages from this lesson are attached.',
      { facts: facts.flat() },
    ],
    action: { label: 'Open the lesson', url: lessonLink(lesson) },
    attachments: pdf ? [{ filename, contentType: 'application/pdf', content: pdf }] : [],
  };
}
