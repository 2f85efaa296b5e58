import type { FeatureRoutes } from '@/navigation';

export const calendarRoutes: FeatureRoutes = [];
