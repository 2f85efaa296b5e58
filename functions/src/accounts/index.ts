export { createProfile } from './createProfile';
export { previewLink } from './previewLink';
export { redeemLink } from './redeemLink';
export { requestLink } from './requestLink';
export { updateProfile } from './updateProfile';
