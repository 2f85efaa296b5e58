import type { BoardExtension } from '@/features/editor';

export const notebookExtension: BoardExtension = {};
