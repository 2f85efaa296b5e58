import type { CallErrorCode } from '@/domain/errors/call';

export const call = {} as const;

export const callErrors: Record<CallErrorCode, string> = {};
