import Presentation from 'lucide-react-native/icons/presentation';
import type { FeatureRoutes } from '@/navigation';

export const boardsRoutes: FeatureRoutes = [
  {
    name: 'Boards',
    path: 'boards',
    viewers: ['teacher', 'student'],
    tabIcon: Presentation,
    load: () => import('./screens/BoardsScreen'),
  },
];
