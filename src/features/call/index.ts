import type { BoardExtension } from '@/features/editor';
import { useCallParts } from './useCallParts';

export const callExtension: BoardExtension = { useParts: useCallParts };
