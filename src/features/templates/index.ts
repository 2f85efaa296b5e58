export { useTemplates } from './hooks/useTemplates';
export { templatesExtension } from './templatesExtension';
