import type { FeatureRoutes } from '@/navigation';

export const importingRoutes: FeatureRoutes = [];
