export type BillingErrorCode = never;
