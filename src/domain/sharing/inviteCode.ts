import * as z from 'zod';
import { documentId, failsWith, instant } from '../fields';
import { plannedEndOf, type Lesson } from '../lessons/lesson';
import { DAY_MS, HOUR_MS } from '../time';

/** No 0, O, 1 or I, which are read for one another. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

const AFTER_LESSON_MS = HOUR_MS;
export const CODE_LIFE_MS = { day: DAY_MS, term: 120 * DAY_MS } as const;
export type CodeLife = keyof typeof CODE_LIFE_MS;

/** `inviteCodes/{code}`, written only by functions. */
export const inviteCodeSchema = z.object({
  code: z.string(),
  inviteId: documentId,
  boardId: documentId,
  lessonId: documentId.nullable(),
  /** Set on a notebook's code, which always joins as that student. */
  studentId: documentId.nullable(),
  practiceId: documentId,
  createdBy: documentId,
  createdAt: instant,
  expiresAt: instant,
  revoked: z.boolean(),
  /** Teachers who could read it before its board was handed over. */
  formerTeacherIds: z.array(documentId),
  /** Someone who could know it has lost their place, so it admits nobody new. */
  closed: z.boolean(),
  /** False once it is revoked, or has expired and the sweep has cleared its members. */
  active: z.boolean(),
});

export type InviteCode = z.infer<typeof inviteCodeSchema>;

export const inviteCodePath = (code: string) => `inviteCodes/${code}`;

const IN_A_LINK = /\/join\/([^/?#\s.]+)/i;
const SEPARATORS = /[\s\-\u200b\u2010-\u2015\u2212]/g;
const WELL_FORMED = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

const tidyCode = (typed: string) =>
  (IN_A_LINK.exec(typed)?.[1] ?? typed).normalize('NFKC').replace(SEPARATORS, '').toUpperCase();

/** A code as people enter it: in any case, with spaces or dashes, or as its whole link. */
export const typedCode = z
  .string()
  .max(500, { ...failsWith('codeMalformed'), abort: true })
  .overwrite(tidyCode)
  .min(1, failsWith('required'))
  .regex(WELL_FORMED, failsWith('codeMalformed'));

/** In two halves, which is easier to read out. */
export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

export const joinLink = (appUrl: string, code: string) => `${appUrl}/join/${code}`;

type LessonTimes = Pick<Lesson, 'state' | 'startAt' | 'plannedMinutes' | 'endedAt'>;

/** An hour after the lesson's end, which for a live lesson is always still to come. */
export function lessonCodeExpiry(lesson: LessonTimes, now: Date): Date {
  const end = (lesson.endedAt ?? plannedEndOf(lesson)).getTime();
  return new Date(Math.max(end, lesson.state === 'live' ? now.getTime() : 0) + AFTER_LESSON_MS);
}
