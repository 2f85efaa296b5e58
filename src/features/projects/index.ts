export { useProject } from './hooks/useProjects';
