import type { BoardExtension } from '@/features/editor';
import { useDocumentParts } from './hooks/useDocumentParts';

export const documentsExtension: BoardExtension = { useParts: useDocumentParts };
