import Presentation from 'lucide-react-native/icons/presentation';
import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const boardsRoutes: FeatureRoutes = [
  { name: 'Boards', path: 'boards', viewers: ACCOUNTS, lastFor: ['parent'], tabIcon: Presentation },
];
