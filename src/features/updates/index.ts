export { WebAppUpdates } from './components/WebAppUpdates';
