export { ConfirmAddressBanner } from './components/ConfirmAddressBanner';
export { NameField } from './components/fields';
export { useOwnLink } from './hooks/useLinkRequest';
