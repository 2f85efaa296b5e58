import { randomUUID } from 'node:crypto';
import { lessonSchema } from '@/domain/lessons/lesson';

/** A lesson that is stored nowhere: an hour with Leo. */
export const sampleLesson = (startAt, fields = {}) =>
  lessonSchema.parse({
    id: randomUUID(),
    practiceId: 'practice',
    teacherId: 'maria',
    teacherName: 'Maria Santos',
    studentIds: ['leo'],
    viewerIds: [],
    kind: 'lesson',
    title: 'Maths',
    startAt,
    plannedMinutes: 60,
    timezone: 'Europe/Madrid',
    boardId: 'board',
    packageId: null,
    withCall: true,
    seriesId: null,
    state: 'scheduled',
    startedAt: null,
    endedAt: null,
    ...fields,
  });
