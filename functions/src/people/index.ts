export { changeContactLogin } from './changeContactLogin';
export { saveContact } from './saveContact';
