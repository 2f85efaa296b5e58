import { ACCOUNTS, EVERYONE, type FeatureRoutes } from '@/navigation';

const load = () => import('./screens/ClassroomScreen');

export const classroomRoutes: FeatureRoutes = [
  {
    name: 'Board',
    path: 'board/:boardId',
    viewers: ['guest', ...ACCOUNTS],
    fullWindow: true,
    load,
  },
  { name: 'Project', path: 'project/:projectId', viewers: EVERYONE, fullWindow: true, load },
];
