import type { FeatureRoutes } from '@/navigation';

export const settingsRoutes: FeatureRoutes = [];
