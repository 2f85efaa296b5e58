import type { DocumentErrorCode } from '@/domain/errors/documents';

export const documents = {} as const;

export const documentsErrors: Record<DocumentErrorCode, string> = {};
