import Building from 'lucide-react-native/icons/building';
import type { FeatureRoutes } from '@/navigation';

const viewers = ['teacher'] as const;

export const organisationRoutes: FeatureRoutes = [
  { name: 'Admin', path: 'admin', viewers, tabIcon: Building },
  { name: 'Team', path: 'admin/team', under: 'Admin', viewers },
  { name: 'Plan', path: 'admin/plan', under: 'Admin', viewers },
];
