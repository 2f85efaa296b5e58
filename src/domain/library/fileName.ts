const MAX_STEM = 60;
/** Android reads a file's address as a strict URI, in which Expo leaves `[`, `]` and `^` unescaped. */
const UNSAFE = /[\p{Cc}\\/:*?"<>|#%[\]^]+/gu;

/** A name that every file system takes, made from text that someone typed. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const stem = [...words].slice(0, MAX_STEM).join('');
  return `${stem.replace(/^[. ]+|[. ]+$/g, '') || 'Chalkhour'}.${extension}`;
}
