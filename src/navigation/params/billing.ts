export type BillingParams = {
  Balance: { accountId: string };
  Record: { recordId: string };
};
