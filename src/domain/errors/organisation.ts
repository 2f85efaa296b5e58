export type OrganisationErrorCode =
  'planInactive' | 'lastAdmin' | 'alreadyOnTeam' | 'teamNeedsTeacherAccount';
