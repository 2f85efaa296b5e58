import type { BillingErrorCode } from '@/domain/errors/billing';

export const billing = {} as const;

export const billingErrors: Record<BillingErrorCode, string> = {};
