export { createProfile } from './createProfile';
export { deleteMyAccount } from './deleteMyAccount';
export { previewLink } from './previewLink';
export { redeemLink } from './redeemLink';
export { requestLink } from './requestLink';
export { updateProfile } from './updateProfile';
