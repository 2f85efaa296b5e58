import { useEffect, useState } from 'react';
import { sectionsAmong, type NotebookSection } from '@/domain/lessons/sections';
import type { OpenBoard } from '@/services/sync';

export function useSections(board: OpenBoard, isNotebook: boolean): NotebookSection[] {
  const [sections, setSections] = useState(() =>
    isNotebook ? sectionsAmong(board.allVersions()) : [],
  );
  useEffect(() => {
    if (!isNotebook) return;
    const reread = () => setSections(sectionsAmong(board.allVersions()));
    reread();
    return board.scene.subscribe(({ added, removed }) => {
      const changed = added.concat(removed).map(({ element }) => element);
      if (sectionsAmong(changed).length > 0) reread();
    });
  }, [board, isNotebook]);
  return sections;
}
