import type { BoardExtension } from '@/features/editor';

export const templatesExtension: BoardExtension = {};
