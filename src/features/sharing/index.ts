export { InviteDialog } from './components/InviteDialog';
export { RefusedWorkBanner } from './components/RefusedWorkBanner';
export { SavingBanners } from './components/SavingBanners';
export { sharingExtension } from './sharingExtension';
