export type LessonErrorCode = never;
