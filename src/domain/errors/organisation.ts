export type OrganisationErrorCode =
  | 'planInactive'
  | 'lastAdmin'
  | 'confirmBeforeInviting'
  | 'alreadyOnTeam'
  | 'teamNeedsTeacherAccount';
