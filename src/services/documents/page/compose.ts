import { PDFDict, PDFDocument, PDFName, PDFString, type PDFPage, type PDFRef } from 'pdf-lib';
import { boxBetween, heightOf, intersection, widthOf, type Box } from '@/domain/board/geometry';
import { boardToPage, boxOnPage } from '@/domain/documents/pageSpace';
import type { Section, Sheet } from '@/domain/documents/sheets';
import { copyPages, save } from './copyPages';
import { createMarkWriter } from './marks';
import { numbers } from './pathOperators';

const A4_WIDTH_IN_POINTS = 595.28;
/** Viewers refuse a longer page. */
const LONGEST_PAGE_IN_POINTS = 14_400;

type MarkWriter = ReturnType<typeof createMarkWriter>;

const cornersOf = ({ minX, minY, maxX, maxY }: Box) => [minX, minY, maxX, maxY];

/** What a viewer shows of a page. */
function cropOf(page: PDFPage): Box {
  const [media, crop] = [page.getMediaBox(), page.getCropBox()].map(({ x, y, width, height }) =>
    boxBetween({ x, y }, { x: x + width, y: y + height }),
  ) as [Box, Box];
  return intersection(media, crop) ?? media;
}

const contentStream = ({ doc }: PDFPage, content: string) =>
  doc.context.register(doc.context.stream(content));

/** The page's own content stays clipped, so that what was cropped away does not come back. */
function widen(page: PDFPage, crop: Box, area: Box) {
  const clip = `q ${numbers(crop.minX, crop.minY, widthOf(crop), heightOf(crop))} re W n`;
  page.node.wrapContentStreams(contentStream(page, clip), contentStream(page, 'Q'));
  for (const box of ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox']) page.node.delete(PDFName.of(box));
  page.setMediaBox(area.minX, area.minY, widthOf(area), heightOf(area));
}

function hasVisibleAnnotations({ node }: PDFPage): boolean {
  return (node.Annots()?.asArray() ?? [])
    .map((entry) => node.context.lookup(entry))
    .some((one) => one instanceof PDFDict && one.get(PDFName.of('Subtype')) !== PDFName.of('Link'));
}

/** A page's own annotations are drawn over its content, so there the marks are the last of them. */
function layOver(page: PDFPage, marks: PDFRef, area: Box) {
  const { node, doc } = page;
  if (!hasVisibleAnnotations(page)) {
    return node.addContentStream(contentStream(page, `${node.newXObject('Marks', marks)} Do`));
  }
  const PRINTED = 4;
  const stamp = { Type: 'Annot', Subtype: 'Stamp', T: PDFString.of('Chalkhour'), F: PRINTED };
  const placed = doc.context.obj({ ...stamp, Rect: cornersOf(area), AP: { N: marks } });
  node.addAnnot(doc.context.register(placed));
}

async function mark(page: PDFPage, { original, area, shapes }: Sheet, write: MarkWriter) {
  if (shapes.length === 0) return;
  const onBoard = original ?? { width: widthOf(area), height: heightOf(area) };
  const crop = cropOf(page);
  const matrix = boardToPage(onBoard, crop, page.getRotation().angle);
  const shown = boxOnPage(area, matrix);
  const { content, resources } = await write(shapes);
  const form = page.doc.context.flateStream(content, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: cornersOf(area),
    Matrix: matrix,
    Resources: resources,
  });
  page.node.normalize();
  const grown = widthOf(shown) + heightOf(shown) - widthOf(crop) - heightOf(crop);
  if (grown > 0.01) widen(page, crop, shown);
  layOver(page, page.doc.context.register(form), shown);
}

function addPlainPage(pdf: PDFDocument, { area }: Sheet): PDFPage {
  const [width, height] = [widthOf(area), heightOf(area)];
  const scale = Math.min(A4_WIDTH_IN_POINTS / width, LONGEST_PAGE_IN_POINTS / height);
  return pdf.addPage([width * scale, height * scale]);
}

export async function compose({ sections }: { sections: readonly Section[] }) {
  const pdf = await PDFDocument.create();
  pdf.setCreator('Chalkhour');
  const write = createMarkWriter(pdf);
  for (const { assetId, sheets } of sections) {
    const pageNumbers = sheets.flatMap(({ original }) => original?.page ?? []);
    const originals = assetId ? await copyPages(pdf, assetId, pageNumbers) : [];
    for (const [index, sheet] of sheets.entries()) {
      await mark(originals[index] ?? addPlainPage(pdf, sheet), sheet, write);
    }
  }
  return save(pdf);
}
