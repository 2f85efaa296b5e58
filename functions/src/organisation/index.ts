export { planWebhook } from './planWebhook';
export { removeFromTeam } from './removeFromTeam';
export { saveCentre } from './saveCentre';
export { setTeamRole } from './setTeamRole';
export { switchPractice } from './switchPractice';
export { inviteTeacher, withdrawTeacherInvitation } from './teacherInvitations';
