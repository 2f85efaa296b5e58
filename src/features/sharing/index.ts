import type { BoardExtension } from '@/features/editor';

export const sharingExtension: BoardExtension = {};
