import type { FeatureRoutes } from '@/navigation';

export const billingRoutes: FeatureRoutes = [];
