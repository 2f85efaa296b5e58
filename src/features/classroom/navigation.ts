import { ACCOUNTS, EVERYONE, type FeatureRoutes } from '@/navigation';

export const classroomRoutes: FeatureRoutes = [
  { name: 'Board', path: 'board/:boardId', viewers: ['guest', ...ACCOUNTS], fullWindow: true },
  { name: 'Project', path: 'project/:projectId', viewers: EVERYONE, fullWindow: true },
];
