import Building from 'lucide-react-native/icons/building';
import type { FeatureRoutes } from '@/navigation';

export const organisationRoutes: FeatureRoutes = [
  {
    name: 'Admin',
    path: 'admin',
    viewers: ['teacher'],
    tabIcon: Building,
    load: () => import('./screens/AdminScreen'),
  },
];
