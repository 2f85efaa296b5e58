import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { FeatureRoutes } from '@/navigation';

export const templatesRoutes: FeatureRoutes = [
  { name: 'Templates', path: 'templates', viewers: ['teacher'], tabIcon: LayoutTemplate },
];
