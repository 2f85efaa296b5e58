import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFRef,
  type PDFObject,
  type PDFPage,
} from 'pdf-lib';

const DRAWS_OBJECT = /\/([^\s/[\]<>()]+)\s+Do\b/g;

const contentOf = (stream: PDFObject | undefined) =>
  stream instanceof PDFRawStream
    ? new TextDecoder('latin1').decode(decodePDFRawStream(stream).decode())
    : '';

function addDrawnObjects(content: string, resources: PDFDict | undefined, found: Set<PDFRef>) {
  const named = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  for (const [, name = ''] of content.matchAll(DRAWS_OBJECT)) {
    const reference = named?.get(PDFName.of(name));
    if (!(reference instanceof PDFRef) || found.has(reference)) continue;
    found.add(reference);
    const drawn = named?.context.lookup(reference);
    if (!(drawn instanceof PDFRawStream)) continue;
    if (drawn.dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Form')) continue;
    const own = drawn.dict.lookupMaybe(PDFName.Resources, PDFDict);
    addDrawnObjects(contentOf(drawn), own ?? resources, found);
  }
}

/** A page, its annotations, and the images and forms that it really draws. */
export function objectsOf({ ref, node }: PDFPage): PDFRef[] {
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents];
  const content = streams.map((stream) => contentOf(node.context.lookup(stream))).join('\n');
  const annotations = node.Annots()?.asArray() ?? [];
  const found = new Set([ref, ...annotations.filter((entry) => entry instanceof PDFRef)]);
  addDrawnObjects(content, node.Resources(), found);
  return [...found];
}
