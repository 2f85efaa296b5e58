import Users from 'lucide-react-native/icons/users';
import type { FeatureRoutes } from '@/navigation';

export const peopleRoutes: FeatureRoutes = [
  { name: 'People', path: 'students', viewers: ['teacher'], tabIcon: Users },
  { name: 'Contact', path: 'contacts/:contactId', under: 'People', viewers: ['teacher'] },
];
