import Building from 'lucide-react-native/icons/building';
import type { FeatureRoutes } from '@/navigation';

const viewers = ['teacher'] as const;

export const organisationRoutes: FeatureRoutes = [
  {
    name: 'Admin',
    path: 'admin',
    viewers,
    tabIcon: Building,
    load: () => import('./screens/AdminScreen'),
  },
  {
    name: 'Team',
    path: 'admin/team',
    under: 'Admin',
    viewers,
    load: () => import('./screens/TeamScreen'),
  },
  {
    name: 'Plan',
    path: 'admin/plan',
    under: 'Admin',
    viewers,
    load: () => import('./screens/PlanScreen'),
  },
];
