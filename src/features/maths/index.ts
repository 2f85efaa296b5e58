import type { BoardExtension } from '@/features/editor';
import { useMathsParts } from './hooks/useMathsParts';

export const mathsExtension: BoardExtension = { useParts: useMathsParts };
