import type { FeatureRoutes } from '@/navigation';

export const boardsRoutes: FeatureRoutes = [];
