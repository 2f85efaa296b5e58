import type { FeatureRoutes } from '@/navigation';

export const projectsRoutes: FeatureRoutes = [];
