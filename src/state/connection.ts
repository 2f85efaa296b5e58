import { create } from 'zustand';
import { onNetworkRegained } from '@/services/device/network';
import type { Database, Unsubscribe } from '@/services/firebase/database';

const useConnection = create(() => ({ online: true }));

export const reportConnection = (online: boolean) => useConnection.setState({ online });

/** Whether an account's connection to Firestore is up. An open board reports its own. */
export const useOnline = () => useConnection((connection) => connection.online);

export function reconnectWithNetwork(database: Database): Unsubscribe {
  return onNetworkRegained(() => {
    if (!useConnection.getState().online) void database.reconnect();
  });
}
