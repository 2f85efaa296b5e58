import { Linking } from 'react-native';

/** Null where permissions are not changed in the system's settings. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();
