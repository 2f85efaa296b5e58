import Settings from 'lucide-react-native/icons/settings';
import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const settingsRoutes: FeatureRoutes = [
  { name: 'Settings', path: 'settings', viewers: ACCOUNTS, lastFor: ACCOUNTS, tabIcon: Settings },
];
