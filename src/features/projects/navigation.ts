import { EVERYONE, type FeatureRoutes } from '@/navigation';

export const projectsRoutes: FeatureRoutes = [
  { name: 'LocalProjects', path: 'projects', under: 'Boards', viewers: EVERYONE },
];
