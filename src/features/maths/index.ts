import type { BoardExtension } from '@/features/editor';

export const mathsExtension: BoardExtension = {};
