import type { LessonErrorCode } from '@/domain/errors/lessons';

export const lessons = {} as const;

export const lessonsErrors: Record<LessonErrorCode, string> = {};
