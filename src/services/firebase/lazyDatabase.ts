import type { FirebaseApp } from 'firebase/app';
import { loadOnce } from '../loadOnce';
import type { FirestoreAddress } from '../settings';
import type { Database, Observer, Unsubscribe } from './database';

export function createDatabase(app: FirebaseApp, address?: FirestoreAddress): Database {
  const open = loadOnce(() =>
    import('./firestoreDatabase').then(({ openFirestore }) => openFirestore(app, address)),
  );

  function watchOnceOpen(observer: Observer<never>, watch: (database: Database) => Unsubscribe) {
    let wanted = true;
    let stop: Unsubscribe | undefined;
    open()
      .then((database) => {
        if (wanted) stop = watch(database);
      })
      .catch((error: Error) => {
        if (wanted) observer.error(error);
      });
    return () => {
      wanted = false;
      stop?.();
    };
  }

  return {
    get: async (source) => (await open()).get(source),
    list: async (source) => (await open()).list(source),
    watch: (source, observer) => watchOnceOpen(observer, (db) => db.watch(source, observer)),
    watchList: (source, observer) =>
      watchOnceOpen(observer, (db) => db.watchList(source, observer)),
    set: async (document, fields) => (await open()).set(document, fields),
    setAll: async (writes) => (await open()).setAll(writes),
    update: async (document, fields) => (await open()).update(document, fields),
    remove: async (document) => (await open()).remove(document),
    reconnect: async () => (await open()).reconnect(),
  };
}
