import House from 'lucide-react-native/icons/house';
import type { FeatureRoutes } from '@/navigation';

export const familyRoutes: FeatureRoutes = [
  { name: 'Family', path: 'family', viewers: ['parent'], tabIcon: House },
  { name: 'Child', path: 'children/:studentId', viewers: ['parent'] },
];
