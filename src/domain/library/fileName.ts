const MAX_STEM = 60;
const UNSAFE = /[\p{Cc}\\/:*?"<>|#%]+/gu;

/** A name that every file system takes, made from text that someone typed. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const stem = [...words].slice(0, MAX_STEM).join('');
  return `${stem.replace(/^[. ]+|[. ]+$/g, '') || 'Chalkhour'}.${extension}`;
}
