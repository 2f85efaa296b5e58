import type { FeatureRoutes } from '@/navigation';

export const homeRoutes: FeatureRoutes = [];
