import type { FeatureRoutes } from '@/navigation';

export const familyRoutes: FeatureRoutes = [];
