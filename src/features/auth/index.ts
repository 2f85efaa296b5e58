export { ConfirmAddressBanner } from './components/ConfirmAddressBanner';
export { EntranceForm } from './components/EntranceForm';
export { NameField } from './components/fields';
export { useOwnLink } from './hooks/useLinkRequest';
