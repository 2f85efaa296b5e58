import type { BoardExtension } from '@/features/editor';

export const lessonExtension: BoardExtension = {};
