import type { BoardExtension } from '@/features/editor';

export const replayExtension: BoardExtension = {};
