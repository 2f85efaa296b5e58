import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { DIALOG_CLOSED, DIALOG_OPENED, stepsOf } from '@/navigation';
import { leaveDialogEntries, noteDialogEntries } from '@/services/device/dialogEntries';
import { useOpenDialogs } from '@/state/openDialogs';

const leaving = leaveDialogEntries();

/** React Navigation must wait for this, or it would take the step for a press of Back. */
export function useLeftClosedDialogs(): boolean {
  const [left, setLeft] = useState(!leaving);
  useEffect(() => void leaving?.then(() => setLeft(true)), []);
  return left;
}

const recordedIn = (state: NavigationState) =>
  stepsOf(state).filter((step) => step === 'dialog').length;

/** How many more dialogs are open than the browser's history has entries for. */
function unrecorded(state: NavigationState) {
  const open = useOpenDialogs.getState().dialogs.filter(({ inHistory }) => inHistory);
  return open.length - recordedIn(state);
}

/** Keeps an entry in the browser's history for each open dialog, and closes it when Back is used. */
export function DialogHistory({ state }: { state: NavigationState }) {
  const navigation = useNavigation();
  const dialogs = useOpenDialogs((store) => store.dialogs);
  const expectedDepth = useRef(0);

  useEffect(() => noteDialogEntries(recordedIn(state)), [state]);

  useEffect(() => {
    const wentBack = stepsOf(state).length < expectedDepth.current;
    expectedDepth.current = stepsOf(state).length;
    if (wentBack && unrecorded(state) > 0) useOpenDialogs.getState().dialogs.at(-1)?.close();
  }, [state]);

  // The browser moves one entry for each change of state, so the next waits for a later render.
  // By then a dialog that Back has closed is gone, and one that stayed open gets its entry again.
  const settled = useDeferredValue(state) === state;
  useEffect(() => {
    const missing = settled ? unrecorded(state) : 0;
    if (missing === 0) return;
    expectedDepth.current += Math.sign(missing);
    navigation.dispatch(missing > 0 ? DIALOG_OPENED : DIALOG_CLOSED);
  }, [navigation, state, settled, dialogs]);

  return null;
}
