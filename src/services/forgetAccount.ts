import type { Services } from './createServices';

/** Deletes the boards and files that this device keeps for someone who is gone for good. */
export const forgetAccount = ({ boards, media }: Services, uid: string) =>
  Promise.all([boards.forgetAccount(uid), media.forgetAccount(uid)]);
