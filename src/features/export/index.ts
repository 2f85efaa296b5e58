import type { BoardExtension } from '@/features/editor';

export const exportExtension: BoardExtension = {};
