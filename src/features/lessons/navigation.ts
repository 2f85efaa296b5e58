import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const lessonsRoutes: FeatureRoutes = [
  {
    name: 'ScheduleLesson',
    path: 'schedule',
    viewers: ['teacher'],
    load: () => import('./screens/ScheduleLessonScreen'),
  },
  {
    name: 'Lesson',
    path: 'lessons/:lessonId',
    viewers: ACCOUNTS,
    load: () => import('./screens/LessonScreen'),
  },
  {
    name: 'EditLesson',
    path: 'lessons/:lessonId/edit',
    viewers: ['teacher'],
    load: () => import('./screens/EditLessonScreen'),
  },
];
