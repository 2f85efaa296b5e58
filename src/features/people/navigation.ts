import type { FeatureRoutes } from '@/navigation';

export const peopleRoutes: FeatureRoutes = [];
