import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { onNetworkRegained } from '../device/network';
import type { Backend } from '../firebase/backend';
import { deviceStore } from '../storage';
import { startEngine, type Engine } from './engine';

export async function startDeviceEngine({ auth, database, server }: Backend): Promise<Engine> {
  await auth.authStateReady();
  const engine = await startEngine({
    database,
    server,
    bytes: deviceStore,
    entries: AsyncStorage,
    currentUid: () => auth.currentUser?.uid ?? null,
    deviceTime: () => Date.now(),
    randomId: randomUUID,
    onNetworkRegained,
  });
  auth.onAuthStateChanged(() => void engine.followAccount());
  return engine;
}
