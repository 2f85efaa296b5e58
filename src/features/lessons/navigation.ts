import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const lessonsRoutes: FeatureRoutes = [
  { name: 'ScheduleLesson', path: 'schedule', under: 'Calendar', viewers: ['teacher'] },
  { name: 'Lesson', path: 'lessons/:lessonId', under: 'Calendar', viewers: ACCOUNTS },
  { name: 'EditLesson', path: 'lessons/:lessonId/edit', under: 'Calendar', viewers: ['teacher'] },
];
