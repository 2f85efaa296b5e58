import type { FeatureRoutes } from '@/navigation';

export const reportsRoutes: FeatureRoutes = [];
