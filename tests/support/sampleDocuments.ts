import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { degrees, PDFDocument, PDFHexString, PDFRawStream, PDFStream, rgb } from 'pdf-lib';

const A4 = [595, 842];

async function pdfOf(fill) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await fill(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export const worksheet = (pages = 3) =>
  pdfOf((pdf) => {
    for (let number = 1; number <= pages; number++) {
      const page = pdf.addPage(A4);
      page.drawText(`Question ${number}`, { x: 60, y: 760, size: 28 });
      page.drawText(`Solve ${number + 1}x + 3 = 15, and show your working.`, {
        x: 60,
        y: 720,
        size: 13,
      });
    }
  });

/** Pages of four sizes and turns, cropped away from the origin; the last lies under its own note. */
export const awkwardPages = () =>
  pdfOf((pdf) => {
    for (const turn of [0, 90, 180, 270]) {
      const page = pdf.addPage([700, 900]);
      page.setCropBox(40, 70, 300 + turn, 420);
      page.setRotation(degrees(turn));
      page.drawText(`Turned by ${turn}`, { x: 60, y: 440 });
    }
    const note = {
      Type: 'Annot',
      Subtype: 'Square',
      Rect: [50, 80, 600, 420],
      IC: [1, 1, 0.7],
      F: 4,
    };
    pdf.getPage(3).node.addAnnot(pdf.context.register(pdf.context.obj(note)));
  });

/** The first page links to the second, and lists its picture among their shared resources. */
export const paperWithMarkScheme = (secret) =>
  pdfOf((pdf) => {
    const { context } = pdf;
    const [paper, scheme] = [pdf.addPage(A4), pdf.addPage(A4)];
    paper.drawText('Question 1', { x: 60, y: 760 });
    const answers = context.stream(`% ${secret}`, { Subtype: 'Form', BBox: [0, 0, 1, 1] });
    const reference = context.register(answers);
    paper.node.newXObject('Answers', reference);
    const name = scheme.node.newXObject('Answers', reference);
    scheme.node.addContentStream(context.register(context.stream(`${name} Do % ${secret}`)));
    const link = { Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 1, 1], Dest: [scheme.ref, 'Fit'] };
    paper.node.addAnnot(context.register(context.obj(link)));
  });

const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const padded = (password) => Buffer.concat([Buffer.from(password), PASSWORD_PADDING], 32);
const md5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();

/** Node no longer offers this cipher. */
function rc4(key, data) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (a, b) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i++) swap(i, (j = (j + state[i] + key[i % key.length]) % 256));
  let [i, j] = [0, 0];
  return data.map((byte) => {
    swap((i = (i + 1) % 256), (j = (j + state[i]) % 256));
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

/** The standard security handler, revision 2. With an empty password, viewers ask for none. */
export async function encrypted(plain, password) {
  const pdf = await PDFDocument.load(plain, { updateMetadata: false });
  const { context } = pdf;
  const id = md5(plain);
  const owner = rc4(md5(padded('owner')).subarray(0, 5), padded(password));
  const key = md5(padded(password), owner, Buffer.from([0xfc, 0xff, 0xff, 0xff]), id).subarray(
    0,
    5,
  );
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue;
    const own = md5(key, Buffer.from([reference.objectNumber, 0, 0, 0, 0])).subarray(0, 10);
    context.assign(reference, PDFRawStream.of(object.dict, rc4(own, object.getContents())));
  }
  const hex = (bytes) => PDFHexString.of(bytes.toString('hex'));
  const handler = {
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hex(owner),
    U: hex(rc4(key, PASSWORD_PADDING)),
  };
  context.trailerInfo.Encrypt = context.register(context.obj(handler));
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

const jpegOf = (pdf, ...options) =>
  execFileSync('pdftoppm', ['-jpeg', ...options, '-'], { input: pdf });

const PHOTO_LOCATION = 'Home of a pupil';

/** Stored on its side, with a place in its GPS data. Upright it is 600 × 400, and red at the top. */
export async function sidewaysPhoto() {
  const picture = await pdfOf((pdf) => {
    const page = pdf.addPage([400, 600]);
    page.drawRectangle({ width: 400, height: 600, color: rgb(0.6, 0.9, 0.6) });
    page.drawRectangle({ width: 100, height: 600, color: rgb(1, 0, 0) });
  });
  const jpeg = jpegOf(picture, '-r', '72');
  const directories = [
    '4d4d002a 00000008 0002',
    '0112 0003 00000001 00060000', // Orientation: 6
    '8825 0004 00000001 00000026 00000000', // Where the GPS directory is
    '0001 001c 0007 0000000f 00000038 00000000', // GPSAreaInformation
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(directories.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(PHOTO_LOCATION),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

/** Each page is a JPEG of its own, at 150 dots an inch, padded so that the file has about `bytes`. */
export async function scannedBook(pages, bytes) {
  const words = 'Find the gradient of the curve at the point where it meets the axis. ';
  const typed = await pdfOf((pdf) => {
    pdf
      .addPage(A4)
      .drawText(words.repeat(24), { x: 50, y: 790, size: 11, lineHeight: 44, maxWidth: 500 });
  });
  const scan = jpegOf(typed, '-r', '150', '-jpegopt', 'quality=55');
  return pdfOf(async (pdf) => {
    for (let number = 1; number <= pages; number++) {
      const own = new Uint8Array(Math.max(scan.length, Math.floor(bytes / pages))).fill(number);
      own.set(scan);
      pdf.addPage(A4).drawImage(await pdf.embedJpg(own), { width: A4[0], height: A4[1] });
    }
  });
}
