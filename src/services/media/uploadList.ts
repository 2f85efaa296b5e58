import type { StoreApi } from 'zustand/vanilla';
import type { Upload } from './mediaStore';

/** One account's use of the list that screens show. Once closed, it leaves that to the next. */
export function openUploadList(uploads: StoreApi<readonly Upload[]>) {
  let closed = false;
  const change = (edit: (all: readonly Upload[]) => Upload[]) => {
    if (!closed) uploads.setState(edit, true);
  };
  return {
    isOpen: () => !closed,
    put: (upload: Upload) => change((all) => [...all.filter(({ id }) => id !== upload.id), upload]),
    update: (id: string, fields: Partial<Upload>) =>
      change((all) => all.map((one) => (one.id === id ? { ...one, ...fields } : one))),
    remove: (id: string) => change((all) => all.filter((one) => one.id !== id)),
    close() {
      change(() => []);
      closed = true;
    },
  };
}
