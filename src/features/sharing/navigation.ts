import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const sharingRoutes: FeatureRoutes = [
  {
    name: 'Join',
    path: 'join/:code?',
    viewers: ['visitor', 'guest', ...ACCOUNTS],
    firstFor: ['guest'],
    load: () => import('./screens/JoinScreen'),
  },
];
