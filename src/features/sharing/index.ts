export { InviteDialog } from './components/InviteDialog';
export { SavingBanners } from './components/SavingBanners';
export { sharingExtension } from './sharingExtension';
