export { createInviteCode } from './createInviteCode';
export { enterBoard } from './enterBoard';
export { joinWithCode } from './joinWithCode';
export { removeParticipant } from './removeParticipant';
export { revokeInviteCode } from './revokeInviteCode';
export { setScope } from './setScope';
