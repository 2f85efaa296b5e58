export { Homework } from './components/Homework';
export { LessonWrapUp } from './components/LessonWrapUp';
export { WrapUpFields } from './components/WrapUpFields';
export { useWrapUp } from './hooks/useWrapUp';
