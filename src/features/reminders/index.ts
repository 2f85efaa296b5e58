export const LessonReminders = () => null;
