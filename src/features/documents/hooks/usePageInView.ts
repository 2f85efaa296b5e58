import { useEffect, useState } from 'react';
import { heightOf, LIMITS, type Box, type Scene } from '@/domain/board';
import { documentsAmong, isPage, nearestPage, type PageElement } from '@/domain/documents/pages';
import type { Editor } from '@/features/editor';

export interface PageInView {
  /** All of its document's pages that are on the board. */
  pages: PageElement[];
  index: number;
}

const REACH = LIMITS.coordinate;
const EVERYWHERE: Box = { minX: -REACH, minY: -REACH, maxX: REACH, maxY: REACH };

/** The page a little way down the view, which is the one being read. */
function pageBeingRead(scene: Scene, view: Box): PageElement | undefined {
  const inView = scene.picturesIn(view).filter(isPage);
  const shortest = Math.min(heightOf(view), ...inView.map(({ data }) => data.h));
  const y = view.minY + shortest / 2;
  return nearestPage(inView, { ...view, minY: y, maxY: y });
}

export function usePageInView(scene: Scene, { view }: Editor): PageInView | null {
  const [inView, setInView] = useState<PageInView | null>(null);
  useEffect(() => {
    let current: PageElement | undefined;
    function look(pagesChanged: boolean) {
      const page = pageBeingRead(scene, view.clearBox());
      if (page === current && !pagesChanged) return;
      current = page;
      const pages =
        page && documentsAmong(scene.picturesIn(EVERYWHERE)).find((all) => all.includes(page));
      setInView(pages ? { pages, index: pages.indexOf(page) } : null);
    }
    look(true);
    const stops = [
      view.camera.subscribe(() => look(false)),
      scene.subscribe(({ added, removed }) => {
        if ([added, removed].some((list) => list.some(({ element }) => isPage(element))))
          look(true);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [scene, view]);
  return inView;
}
