export type LessonParams = {
  Lesson: { lessonId: string };
  EditLesson: { lessonId: string };
  /** `date` and `time` are on the viewer's wall clock. */
  ScheduleLesson:
    | { date?: string; time?: string; studentId?: string; teacherId?: string; templateId?: string }
    | undefined;
};
