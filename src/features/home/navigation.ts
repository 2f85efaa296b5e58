import House from 'lucide-react-native/icons/house';
import type { FeatureRoutes } from '@/navigation';

export const homeRoutes: FeatureRoutes = [
  { name: 'Home', path: 'home', viewers: ['teacher', 'student'], tabIcon: House },
];
