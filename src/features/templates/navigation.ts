import type { FeatureRoutes } from '@/navigation';

export const templatesRoutes: FeatureRoutes = [];
