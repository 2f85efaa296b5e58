import type { SharingErrorCode } from '@/domain/errors/sharing';

export const sharing = {} as const;

export const sharingErrors: Record<SharingErrorCode, string> = {};
