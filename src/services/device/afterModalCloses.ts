import { Platform } from 'react-native';

const CLOSING_MS = 150;

/**
 * iOS ignores a dialog, picker or share sheet that opens or closes while a modal is still closing.
 * A browser must not wait: it opens a picker only during the tap that asked for it.
 */
export function afterModalCloses(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, CLOSING_MS);
  else next();
}
