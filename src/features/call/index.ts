import type { BoardExtension } from '@/features/editor';

export const callExtension: BoardExtension = {};
