import type { EventAttributes } from 'ics';
import type { Lesson } from '@/domain/lessons/lesson';
import type { News } from '@/domain/lessons/news';
import type { Attachment } from '../mail/message';
import { lessonLink } from '../mail/send';

/** With the same uid and a higher sequence, an event replaces the one in the family's calendar. */
const eventOf = (lesson: Lesson, news: News): EventAttributes => ({
  uid: `${lesson.id}@chalkhour`,
  sequence: lesson.revision,
  status: news === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  title: `${lesson.title} with ${lesson.teacherName}`.replace(/\s+/g, ' '),
  description: lessonLink(lesson),
  start: lesson.startAt.getTime(),
  startInputType: 'utc',
  duration: { minutes: lesson.plannedMinutes },
});

export async function calendarFile(items: { after: Lesson; news: News }[]): Promise<Attachment> {
  const { createEvents } = await import('ics');
  const events = items.map(({ after, news }) => eventOf(after, news));
  const { error, value } = createEvents(events, { productId: 'Chalkhour', method: 'PUBLISH' });
  if (!value) throw error;
  return { filename: 'lessons.ics', contentType: 'text/calendar; charset=utf-8', content: value };
}
