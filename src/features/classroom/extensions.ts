import { lessonExtension } from '@/features/billing';
import { callExtension } from '@/features/call';
import { documentsExtension } from '@/features/documents';
import { exportExtension } from '@/features/export';
import { mathsExtension } from '@/features/maths';
import { notebookExtension } from '@/features/notebook';
import { previewsExtension } from '@/features/previews';
import { replayExtension } from '@/features/replay';
import { sharingExtension } from '@/features/sharing';
import { templatesExtension } from '@/features/templates';
import { togetherExtension } from '@/features/together';
import type { BoardExtension } from '@/features/editor';

/** All that a lesson adds to the bare editor, in the order that its controls appear. */
export const EXTENSIONS: readonly BoardExtension[] = [
  sharingExtension,
  togetherExtension,
  callExtension,
  lessonExtension,
  documentsExtension,
  mathsExtension,
  templatesExtension,
  notebookExtension,
  replayExtension,
  exportExtension,
  previewsExtension,
];
