export type OrganisationParams = {
  Team: undefined;
  History: undefined;
  Transactions: undefined;
  Plan: undefined;
};
