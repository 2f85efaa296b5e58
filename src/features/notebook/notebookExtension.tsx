import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SECTION_WIDTH, type NotebookSection } from '@/domain/lessons/sections';
import { clamp } from '@/domain/numbers';
import type { BoardExtension, BoardParts, Editor, ExtensionProps } from '@/features/editor';
import { ContentsDialog } from './components/ContentsDialog';
import { useSections } from './hooks/useSections';

/** Where in the window a heading comes to rest, clear of the toolbars. */
const INSET = { x: 24, y: 96 };
/** A phone shows less than a section's width, so that the writing stays readable. */
const SMALLEST_ZOOM = 0.6;

function showSection({ view }: Editor, { x, y }: NotebookSection) {
  const { minX, maxX } = view.visibleBox();
  const windowWidth = (maxX - minX) * view.camera.getState().zoom;
  const zoom = clamp((windowWidth - 2 * INSET.x) / SECTION_WIDTH, SMALLEST_ZOOM, 1);
  const left = Math.max(INSET.x, (windowWidth - SECTION_WIDTH * zoom) / 2);
  view.moveTo({ x: x - left / zoom, y: y - INSET.y / zoom, zoom });
}

function useParts({ board, editor, lessonId }: ExtensionProps): BoardParts {
  const { t } = useTranslation('notebook');
  const isNotebook = useStore(board.status, ({ details }) => Boolean(details?.notebookOf));
  const sections = useSections(board, isNotebook);
  const [listing, setListing] = useState(false);

  // A new section can arrive after the device's copy has opened, or while a student is waiting.
  const wanted = sections.find((section) => section.lessonId === lessonId) ?? sections.at(-1);
  const shown = useRef<string>(undefined);
  useLayoutEffect(() => {
    if (wanted && wanted.lessonId !== shown.current) showSection(editor, wanted);
    shown.current = wanted?.lessonId;
  }, [editor, wanted]);

  return {
    menu: [
      isNotebook && {
        icon: TableOfContents,
        label: t('contents'),
        description: t('contentsHint'),
        prominent: true,
        onPress: () => setListing(true),
      },
    ],
    overlay: listing && (
      <ContentsDialog
        sections={sections}
        view={editor.view}
        onPick={(section) => showSection(editor, section)}
        onClose={() => setListing(false)}
      />
    ),
  };
}

export const notebookExtension: BoardExtension = { useParts };
