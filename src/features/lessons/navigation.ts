import type { FeatureRoutes } from '@/navigation';

export const lessonsRoutes: FeatureRoutes = [];
