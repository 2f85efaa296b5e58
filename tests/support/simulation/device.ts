import { AppError } from '@/domain/errors';
import { startEngine } from '@/services/sync/engine';
import { memoryStorage } from '../nodeBoards';
import { SimulatedLink } from './link';
import { BOARD_ID } from './server';

export const CLOUD_BOARD = { kind: 'board', id: BOARD_ID };

/** A phone or a browser: its storage, clock and network outlast the pages that run on it. */
export class SimulatedDevice {
  storage = memoryStorage();
  files = this.storage.stored.files;
  entries = this.storage.stored.entries;
  pages = new Set();
  online = true;
  full = false;
  clockError = 0;
  /** The odds that any one message is delayed, dropped or repeated. */
  badLuck = 0;
  onStored = (_key, _bytes) => {};
  beforeStorage = () => {};

  constructor(
    readonly server,
    public uid,
  ) {
    this.world = server.world;
  }

  misfortune = () => this.world.chance(this.badLuck);

  setOnline(online) {
    this.online = online;
    this.pages.forEach(({ link }) => link.onNetworkChange());
  }

  /** Storage for one page. Each operation takes time, and none happens after the page has died. */
  storageFor(link) {
    const slowly = ([name, operation]) => [
      name,
      async (key, value) => {
        await this.world.sleep(this.world.between(0, 6));
        this.beforeStorage();
        if (!link.alive) return new Promise(() => {});
        if (value && this.full) throw new AppError('storageFull');
        if (name === 'write') this.onStored(key, value);
        return operation(key, value);
      },
    ];
    const slow = (store) => Object.fromEntries(Object.entries(store).map(slowly));
    return { bytes: slow(this.storage.bytes), entries: slow(this.storage.entries) };
  }

  /** Starts the app. `board` is set once it has opened, and `opening` says how that went. */
  launch(place = CLOUD_BOARD) {
    const link = new SimulatedLink(this);
    const page = {
      link,
      board: null,
      kill: () => {
        link.kill();
        this.pages.delete(page);
        // Nothing that a dead page does has any effect; this only spares us its timers.
        void page.engine?.followAccount();
      },
    };
    const start = async () => {
      page.engine = await startEngine({
        ...this.storageFor(link),
        database: link,
        server: link,
        currentUid: () => (link.alive ? this.uid : null),
        deviceTime: () => this.world.now + this.clockError,
        randomId: this.world.id,
        onNetworkRegained: () => () => {},
      });
      void page.engine.followAccount();
      if (place) page.board = await page.engine.open(place);
      return page;
    };
    page.opening = start();
    page.opening.catch((error) => (page.failure = error));
    this.pages.add(page);
    return page;
  }

  open = (place?) => this.world.until(this.launch(place).opening);
}
