import type { FeatureRoutes } from '@/navigation';

export const importingRoutes: FeatureRoutes = [
  { name: 'ImportStudents', path: 'import', under: 'People', viewers: ['teacher'] },
];
