export { endLesson } from './endLesson';
export { importStudents } from './importStudents';
export { issueStatement } from './issueStatement';
export { postEntry } from './postEntry';
export { quoteLesson } from './quoteLesson';
export { savePackage } from './savePackage';
export { setDefaultPackage } from './setDefaultPackage';
export { startLesson } from './startLesson';
