import type { FeatureRoutes } from '@/navigation';

export const authRoutes: FeatureRoutes = [];
