import { AppError } from '@/domain/errors';
import { SEAT_LEASE_MS } from '@/domain/sharing/seats';
import { rebuildBoard } from '@/domain/sync/checkpoint';
import { SETTLING_MS } from '@/domain/sync/edit';
import { packVersions } from '@/domain/sync/packedVersions';
import { finish } from '@/domain/sync/steps';
import { SERVER_TIME } from '@/services/firebase/database';
import { blankBoard } from '../blankBoard';

export const BOARD_ID = 'board';
const BOARD = `boards/${BOARD_ID}`;

const split = (path) => [path.slice(0, path.lastIndexOf('/')), path.split('/').at(-1)];

export const matches = (row, { where = [], startAfter }) =>
  (!startAfter || row.at > startAfter[0]) &&
  where.every(([field, operator, value]) => (row[field] === value) === (operator === '=='));

/** One board's documents, under the same rules as Firestore applies to them. */
export class SimulatedServer {
  collections = new Map();
  listeners = new Set();

  constructor(readonly world) {
    this.put(BOARD, blankBoard({ ownerId: 'teacher', practiceId: 'practice' }));
  }

  rows(collection) {
    if (!this.collections.has(collection)) this.collections.set(collection, new Map());
    return this.collections.get(collection);
  }

  get(path) {
    const [collection, id] = split(path);
    return this.rows(collection).get(id) ?? null;
  }

  list = (source) =>
    [...this.rows(source.collection).values()].filter((row) => matches(row, source));
  edits = () => this.list({ collection: `${BOARD}/edits` });
  member = (uid) => this.rows(`${BOARD}/members`).get(uid);
  mayRead = (uid, path) => path === `${BOARD}/members/${uid}` || Boolean(this.member(uid));

  put(path, fields) {
    const [collection, id] = split(path);
    const row = fields && { ...fields, id, hasPendingWrites: false };
    if (row) this.rows(collection).set(id, row);
    else this.rows(collection).delete(id);
    this.listeners.forEach((listener) => listener(path, collection, row));
  }

  /** A null scope ends the membership. */
  admit(uid, scope) {
    const place =
      uid === 'teacher'
        ? { role: 'teacher', via: 'owner', practiceId: 'practice', inviteId: null }
        : { role: 'guest', via: 'code', practiceId: null, inviteId: 'invite' };
    this.put(
      `${BOARD}/members/${uid}`,
      scope && { uid, boardId: BOARD_ID, name: uid, scope, ...place },
    );
  }

  enter(uid, seat) {
    const member = this.member(uid);
    if (!member) throw new AppError('notAllowed');
    const now = new Date(this.world.now);
    const { [uid]: held, ...seats } = this.get(`${BOARD}/room/seats`)?.seats ?? {};
    const until = new Date(this.world.now + SEAT_LEASE_MS);
    if (seat === 'take')
      seats[uid] = { name: uid, role: member.role, since: held?.since ?? now, until };
    if (seat !== 'none') this.put(`${BOARD}/room/seats`, { seats });
    return { now };
  }

  /** Server timestamps are the time of the request, which may be well before now. */
  commit(uid, writes, requestedAt) {
    const scope = this.member(uid)?.scope;
    const allowed = ([path, { writerId, touchesOthers }]) =>
      path.includes('/edits/')
        ? writerId === uid &&
          !this.get(path) &&
          (scope === 'all' || (scope === 'own' && !touchesOthers))
        : scope && path.endsWith(`/${uid}`);
    if (!writes.every(allowed)) throw new AppError('notAllowed');
    for (const [path, fields] of writes) {
      this.put(path, fields.at === SERVER_TIME ? { ...fields, at: new Date(requestedAt) } : fields);
    }
  }

  /** The sweep's packing, slowly, while edits keep arriving. */
  async pack() {
    if (this.packing) return;
    this.packing = true;
    const { world } = this;
    const { checkpoint: old } = this.get(BOARD);
    const through = new Date(world.now - SETTLING_MS);
    const oldParts = this.list({ collection: `${BOARD}/checkpoints` });
    const versions = await rebuildBoard(
      oldParts.map((part) => part.versions),
      this.edits().filter(({ at }) => !old || at > old.through),
    );
    const id = world.id();
    const parts = finish(packVersions(versions.values()));
    for (const part of parts) {
      await world.sleep(world.between(1, 500));
      this.put(`${BOARD}/checkpoints/${world.id()}`, { checkpointId: id, versions: part });
    }
    await world.sleep(world.between(1, 500));
    this.put(BOARD, { ...this.get(BOARD), checkpoint: { id, parts: parts.length, through } });
    for (const part of oldParts) this.put(`${BOARD}/checkpoints/${part.id}`, null);
    this.packing = false;
  }
}
