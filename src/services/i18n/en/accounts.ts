import type { AccountErrorCode } from '@/domain/errors/accounts';

export const accounts = {} as const;

export const accountsErrors: Record<AccountErrorCode, string> = {};
