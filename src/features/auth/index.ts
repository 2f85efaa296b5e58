export { ConfirmAddressBanner } from './components/ConfirmAddressBanner';
export { EntranceFailure } from './components/EntranceFailure';
export { EntranceForm } from './components/EntranceForm';
export { NameField } from './components/fields';
export { useOwnLink } from './hooks/useLinkRequest';
