import * as logger from 'firebase-functions/logger';
import { byStart, type Lesson } from '@/domain/lessons/lesson';
import { newsFor, type LessonUpdate, type News } from '@/domain/lessons/news';
import { familyRecipients, type Recipient } from '../mail/recipients';
import { lessonLink, trySendMail } from '../mail/send';
import { writeMoment, writeNames } from '../mail/wording';
import { calendarFile } from './calendarFile';
import { studentsIn, studentsOf } from './students';

/** Mail servers limit the connections of one sender, and a holiday can concern every family. */
const AT_ONCE = 5;
/** A dead mail server must not run the call out of time. */
const GIVE_UP_AFTER_MS = 20_000;

const HEADLINES: Record<News, string> = {
  booked: 'Booked',
  moved: 'Moved',
  covered: 'New teacher',
  cancelled: 'Cancelled',
};

const whenIs = ({ startAt, plannedMinutes }: Lesson, timeZone: string) =>
  `${writeMoment(startAt, timeZone)}, ${plannedMinutes} min`;

async function tell({ email, students, timezone }: Recipient, updates: LessonUpdate[]) {
  const studentIds = students.map(({ id }) => id);
  const items = updates.flatMap((update) => {
    const news = newsFor(studentIds, update, new Date());
    return news ? { ...update, news } : [];
  });
  const [first] = items;
  if (!first) return;

  const what = items.length === 1 ? first.after.title : `${items.length} ${first.after.kind}s`;
  const teachers = [...new Set(items.map(({ after }) => after.teacherName))].join(' and ');
  const facts = items.map(({ before, after, news }): [string, string] => {
    const attending = studentsOf(news === 'cancelled' ? (before ?? after) : after, students);
    const was = news === 'moved' && before ? ` (was ${whenIs(before, timezone)})` : '';
    return [`${after.title}, ${writeNames(attending)}`, whenIs(after, timezone) + was];
  });

  await trySendMail({
    to: email,
    subject: `${HEADLINES[first.news]}: ${what} with ${teachers}`,
    blocks: [{ facts }],
    action: { label: 'Open in Chalkhour', url: lessonLink(first.after) },
    footnote: 'Open the attached file to update your calendar.',
    attachments: [await calendarFile(items)],
  });
}

/** One e-mail each, however many lessons changed. The change is saved, so this never fails. */
export async function tellFamilies(updates: readonly LessonUpdate[]): Promise<void> {
  try {
    const inOrder = [...updates].sort((one, other) => byStart(one.after, other.after));
    const lessons = updates.flatMap(({ before, after }) => [before ?? after, after]);
    const waiting = await familyRecipients(await studentsIn(lessons));
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    while (waiting.length > 0) {
      if (Date.now() > deadline) throw new Error(`${waiting.length} were still to be told.`);
      await Promise.all(waiting.splice(0, AT_ONCE).map((recipient) => tell(recipient, inOrder)));
    }
  } catch (error) {
    logger.error('Families could not be told of a change to their lessons.', error);
  }
}
