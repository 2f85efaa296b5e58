import type { BoardExtension } from '@/features/editor';
import { useTogetherParts } from './useTogetherParts';

export const togetherExtension: BoardExtension = { useParts: useTogetherParts };
