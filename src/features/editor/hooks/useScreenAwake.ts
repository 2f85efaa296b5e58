import { useKeepAwake } from 'expo-keep-awake';
import { useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void) {
  const listening = AppState.addEventListener('change', onChange);
  return () => listening.remove();
}

/** A browser lets go of the screen when its tab is hidden, so a new tag asks again on return. */
export function useScreenAwake(): void {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  useKeepAwake(`${useId()}${appState}`, { suppressDeactivateWarnings: true });
}
