import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const lessonsRoutes: FeatureRoutes = [
  {
    name: 'ScheduleLesson',
    path: 'schedule',
    under: 'Calendar',
    viewers: ['teacher'],
    load: () => import('./screens/ScheduleLessonScreen'),
  },
  {
    name: 'Lesson',
    path: 'lessons/:lessonId',
    under: 'Calendar',
    viewers: ACCOUNTS,
    load: () => import('./screens/LessonScreen'),
  },
  {
    name: 'EditLesson',
    path: 'lessons/:lessonId/edit',
    under: 'Calendar',
    viewers: ['teacher'],
    load: () => import('./screens/EditLessonScreen'),
  },
];
