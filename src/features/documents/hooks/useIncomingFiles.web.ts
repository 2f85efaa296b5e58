import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { pickedFileOf, type PickedFile } from '@/services/files';

const carriesFiles = (data: DataTransfer | null) => data?.types.includes('Files') ?? false;

const isTyping = ({ target }: Event) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Hands over files pasted or dropped on the window, and says when some are held over it. */
export function useIncomingFiles(take: ((files: PickedFile[]) => void) | null) {
  const [dragging, setDragging] = useState(false);

  const receive = useEffectEvent((event: Event, data: DataTransfer | null) => {
    setDragging(false);
    if (!data || !carriesFiles(data)) return;
    // Even for someone who may only look, or the browser would leave the lesson to show the file.
    event.preventDefault();
    take?.([...data.files].map((file) => pickedFileOf(file, file.name, file.type)));
  });

  useLayoutEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const hover = (event: DragEvent) => {
      if (!carriesFiles(event.dataTransfer)) return;
      event.preventDefault();
      setDragging(true);
    };
    const leave = ({ relatedTarget }: DragEvent) => relatedTarget || setDragging(false);
    const paste = (event: ClipboardEvent) => isTyping(event) || receive(event, event.clipboardData);
    window.addEventListener('dragover', hover, options);
    window.addEventListener('dragleave', leave, options);
    window.addEventListener('drop', (event) => receive(event, event.dataTransfer), options);
    window.addEventListener('paste', paste, options);
    return () => listening.abort();
  }, []);

  return { dragging: dragging && take !== null };
}
