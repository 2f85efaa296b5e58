import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** expo-keep-awake asks the system only when it is given a new tag. */
const useRequestCount = create(() => 0);

/** For when something else may have let go of a screen that `useScreenAwake` holds. */
export const renewScreenAwake = () => useRequestCount.setState((count) => count + 1);

export function useScreenAwake(): void {
  useKeepAwake(`${useId()}${useRequestCount()}`, { suppressDeactivateWarnings: true });
  useEffect(() => {
    // A browser lets go when its tab is hidden.
    const listening = AppState.addEventListener('change', renewScreenAwake);
    return () => listening.remove();
  }, []);
}
