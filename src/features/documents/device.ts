import { Linking, Platform } from 'react-native';
import { wait } from '@/services/wait';

const MENU_CLOSING_MS = 400;

export const hasCamera = () => true;

/** Null where permissions are not changed in the system's settings. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();

/** iOS shows no picker while the menu that asked for it is still closing. */
export async function afterMenuCloses<Picked>(pick: () => Promise<Picked>): Promise<Picked> {
  if (Platform.OS === 'ios') await wait(MENU_CLOSING_MS);
  return pick();
}
