import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

interface OpenDialog {
  close: () => void;
  /** Whether it has an entry of its own in the browser's history. */
  inHistory: boolean;
}

/** The topmost comes last. */
export const useOpenDialogs = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

/** Lets a browser's Back close a dialog, as Android's does by itself. */
export function useClosedByBack(onClose: () => void, inHistory = true) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const dialog = { close: () => close(), inHistory };
    const { setState } = useOpenDialogs;
    setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
    return () => setState(({ dialogs }) => ({ dialogs: dialogs.filter((one) => one !== dialog) }));
  }, [inHistory]);
}
