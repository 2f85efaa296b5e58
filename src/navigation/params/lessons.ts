export type LessonParams = {
  Lesson: { lessonId: string };
  ScheduleLesson:
    | { date?: string; time?: string; studentId?: string; teacherId?: string; templateId?: string }
    | undefined;
};
