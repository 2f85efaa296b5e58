export { PracticeSwitcher } from './components/PracticeSwitcher';
