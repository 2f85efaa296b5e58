import type { BoardExtension } from '@/features/editor';

export const togetherExtension: BoardExtension = {};
