export { LessonReminders } from './components/LessonReminders';
export { ReminderSwitch } from './components/ReminderSwitch';
