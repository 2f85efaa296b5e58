import type { LibraryErrorCode } from '@/domain/errors/library';

export const library = {} as const;

export const libraryErrors: Record<LibraryErrorCode, string> = {};
