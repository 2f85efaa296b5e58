import type { FeatureRoutes } from '@/navigation';

export const classroomRoutes: FeatureRoutes = [];
