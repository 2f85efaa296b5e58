import type { OrganisationErrorCode } from '@/domain/errors/organisation';

export const organisation = {} as const;

export const organisationErrors: Record<OrganisationErrorCode, string> = {
  planInactive: 'This needs an active Organisation plan.',
};
