import {
  boundsOf,
  boundsOfAll,
  drawingOf,
  grow,
  heightOf,
  moveBy,
  overlaps,
  Scene,
  transformBox,
  widthOf,
  type BoardElement,
  type Box,
  type Drawn,
  type Point,
} from '../board';
import { documentsAmong, isPage, nearestPage, type PageElement, type Size } from './pages';
import { PAGE_GAP } from './placing';

/** One page of an exported PDF, in board units from the top left of its original page. */
export interface Sheet {
  /** The original page's number and its size on the board; null for a sheet of plain paper. */
  original: (Size & { page: number }) | null;
  /** All that the sheet shows, which is more than the original when there is work in the margin. */
  area: Box;
  shapes: Drawn[];
}

/** Sheets that come from one PDF, or from none. */
export interface Section {
  assetId: string | null;
  sheets: Sheet[];
}

const A4: Size = { width: 794, height: 1123 };
/** Work this near a page is in its margin. What lies well above it was there before it. */
const MARGIN_REACH = { across: 2 * A4.width, above: 2 * PAGE_GAP, below: A4.height / 2 };
const PADDING = 24;
const WIDEST_PLAIN_SHEET = 2 * A4.width;

function sheetAt({ x, y }: Point, area: Box, marks: readonly BoardElement[]) {
  return {
    area: transformBox(area, moveBy(-x, -y)),
    shapes: marks.flatMap((mark) => drawingOf(mark, { x, y, scale: Infinity })),
  };
}

/** The pages that a mark lies on, or else the one in whose margin it is. */
function pagesOf(mark: BoardElement, pages: Scene): PageElement[] {
  const box = boundsOf(mark);
  const { across, above, below } = MARGIN_REACH;
  const reach = { ...grow(box, across), minY: box.minY - below, maxY: box.maxY + above };
  const near = pages.picturesIn(reach).filter(isPage);
  const beneath = near.filter((page) => overlaps(boundsOf(page), box));
  const nearest = nearestPage(near, box);
  return beneath.length > 0 || !nearest ? beneath : [nearest];
}

/** Moves out only those sides of the area that the box passes. */
function widened(area: Box, page: Box, box: Box): Box {
  return {
    minX: box.minX < page.minX ? Math.min(area.minX, box.minX - PADDING) : area.minX,
    minY: box.minY < page.minY ? Math.min(area.minY, box.minY - PADDING) : area.minY,
    maxX: box.maxX > page.maxX ? Math.max(area.maxX, box.maxX + PADDING) : area.maxX,
    maxY: box.maxY > page.maxY ? Math.max(area.maxY, box.maxY + PADDING) : area.maxY,
  };
}

interface MarkOnPage {
  mark: BoardElement;
  /** It runs on to another page, which shows the rest. */
  continues: boolean;
}

function markedPage(page: PageElement, marks: readonly MarkOnPage[]): Sheet {
  const frame = boundsOf(page);
  const area = marks.reduce((soFar, { mark, continues }) => {
    const box = boundsOf(mark);
    return widened(soFar, frame, continues ? { ...box, minY: frame.minY, maxY: frame.maxY } : box);
  }, frame);
  const original = { page: page.data.page, width: page.data.w, height: page.data.h };
  return {
    original,
    ...sheetAt(
      page.data,
      area,
      marks.map(({ mark }) => mark),
    ),
  };
}

/** The PDF pages among the elements with their marks, and the marks that belong to no page. */
export function layOutPages(elements: readonly BoardElement[]) {
  const pages = new Scene(elements.filter(isPage));
  const marksByPage = new Map<string, MarkOnPage[]>(pages.all().map(({ id }) => [id, []]));
  const loose: BoardElement[] = [];
  for (const mark of elements.filter(({ kind }) => kind !== 'pdfPage' && kind !== 'paper')) {
    const own = pagesOf(mark, pages);
    own.forEach(({ id }) => marksByPage.get(id)?.push({ mark, continues: own.length > 1 }));
    if (own.length === 0) loose.push(mark);
  }
  const sections = documentsAmong(elements).map((documentPages): Section => ({
    assetId: documentPages[0]?.data.assetId ?? null,
    sheets: documentPages.map((page) => markedPage(page, marksByPage.get(page.id) ?? [])),
  }));
  return { sections, loose };
}

/** Cuts along one axis into parts of about `length`, but only through empty space. */
function cut(marks: readonly BoardElement[], axis: 'X' | 'Y', length: number): BoardElement[][] {
  const spans = marks.map((mark) => {
    const box = boundsOf(mark);
    return { mark, from: box[`min${axis}`], to: box[`max${axis}`] };
  });
  const runs: { from: number; to: number }[] = [];
  for (const { from, to } of [...spans].sort((one, other) => one.from - other.from)) {
    const run = runs.at(-1);
    if (run && from <= run.to) run.to = Math.max(run.to, to);
    else runs.push({ from, to });
  }
  const parts: typeof runs = [];
  for (const run of runs) {
    const part = parts.at(-1);
    if (part && run.to - part.from <= length) part.to = run.to;
    else parts.push(run);
  }
  return parts.map((part) =>
    spans.filter(({ from }) => from >= part.from && from <= part.to).map(({ mark }) => mark),
  );
}

/** At least A4, and of its shape unless the work is longer. */
function paperAround(marks: readonly BoardElement[]): Box {
  const box = grow(boundsOfAll(marks) ?? { minX: 0, minY: 0, maxX: 0, maxY: 0 }, 2 * PADDING);
  const width = Math.max(A4.width, widthOf(box));
  const height = Math.max((width * A4.height) / A4.width, heightOf(box));
  return { ...box, maxX: box.minX + width, maxY: box.minY + height };
}

/** Marks on no page, on sheets of plain paper, column by column. */
export function layOutLoose(marks: readonly BoardElement[]): Section {
  const sheets = cut(marks, 'X', WIDEST_PLAIN_SHEET).flatMap((column) => {
    const pageLength = (widthOf(paperAround(column)) * A4.height) / A4.width;
    return cut(column, 'Y', pageLength - 4 * PADDING).map((part) => {
      const paper = paperAround(part);
      return { original: null, ...sheetAt({ x: paper.minX, y: paper.minY }, paper, part) };
    });
  });
  return { assetId: null, sheets };
}
