export { cancelLessons } from './cancelLessons';
export { changeLesson } from './changeLesson';
export { clearLessonFlag } from './clearLessonFlag';
export { nameCoveredStudents } from './nameCoveredStudents';
export { scheduleLesson } from './scheduleLesson';
