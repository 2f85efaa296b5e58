export { mailWrapUp } from './mailWrapUp';
export { markHomework } from './markHomework';
export { saveWrapUp } from './saveWrapUp';
