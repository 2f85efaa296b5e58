import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The SDK's React Native build has this function, but its types are those of the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
