import Constants from 'expo-constants';
import { LOOPBACK } from './addresses';

/** The emulators run on the computer that served this bundle. */
export const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;
