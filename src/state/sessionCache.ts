import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionSchema, type Session } from './session';

const KEY = 'session';

// The copy lets the app start at once, and offline. Without it we only wait for the server.

export async function recallSession(uid: string): Promise<Session | null> {
  try {
    const session = sessionSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
    return session.uid === uid ? session : null;
  } catch {
    return null;
  }
}

export function rememberSession(session: Session): void {
  AsyncStorage.setItem(KEY, JSON.stringify(session)).catch(() => undefined);
}
