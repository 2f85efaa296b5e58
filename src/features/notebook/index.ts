export { StudentNotebook } from './components/StudentNotebook';
export { notebookExtension } from './notebookExtension';
