export const FILE_TYPES = {
  chalkhour: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  svg: { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
} as const;

export interface OutgoingFile {
  /** Any text; it is made safe as a file name. */
  title: string;
  extension: keyof typeof FILE_TYPES;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

export interface PickedFile {
  name: string;
  /** What the device says the file is, which may be wrong or empty. */
  mimeType: string;
  /** In bytes, so that a limit can be checked before anything is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
}
