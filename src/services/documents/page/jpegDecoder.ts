/**
 * As much of WebCodecs' `ImageDecoder` as pdf.js uses. Without one it decodes in script, which
 * leaves 22 MB of garbage for each scanned page. A sandboxed frame's worker has none, and Chromium's
 * own leaves a cached copy of each picture that is drawn, whereas a bitmap is freed when closed.
 */
class JpegDecoder {
  static isTypeSupported = async (type: string) => type === 'image/jpeg';

  constructor(private readonly file: { data: BlobPart; type: string }) {}

  async decode() {
    const { data, type } = this.file;
    // A PDF names its pictures' colour space, and a profile inside one does not count.
    const options = { colorSpaceConversion: 'none' } as const;
    return { image: await createImageBitmap(new Blob([data], { type }), options) };
  }

  close() {}
}

Object.assign(globalThis, { ImageDecoder: JpegDecoder });
