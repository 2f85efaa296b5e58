import type { BoardExtension } from '@/features/editor';

export const documentsExtension: BoardExtension = {};
