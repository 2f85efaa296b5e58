import type { FeatureRoutes } from '@/navigation';

export const sharingRoutes: FeatureRoutes = [];
