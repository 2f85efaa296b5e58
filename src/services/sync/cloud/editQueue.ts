import type { BoardElement } from '@/domain/board';
import { isOwnMark } from '@/domain/sync/edit';
import { versionsOf, type Version } from '@/domain/sync/merge';
import { packEdits, type EditBody } from '@/domain/sync/packedEdit';
import type { Replica } from '@/domain/sync/replica';
import { inTurn } from '../../inTurn';
import { Disk } from '../device/disk';
import { QueueStore, type StoredCommit } from '../device/queueStore';
import { inSlices } from '../inSlices';
import type { BoardContext } from '../surroundings';

export interface QueuedEdit extends EditBody {
  id: string;
  commit: Commit;
  /** `accepted` by the server, and then `heard` back with the server's time. */
  state: 'waiting' | 'sending' | 'refused' | 'accepted' | 'heard';
}

interface Commit {
  id: string;
  touchesOthers: boolean;
  proposed: Version[];
  /** Empty until the device has been offered them. */
  edits: QueuedEdit[];
  stored?: Promise<void>;
}

const RADIX = 36;
const isOnServer = ({ state }: QueuedEdit) => state === 'accepted' || state === 'heard';

/** A commit is shown, stored and then sent, and leaves only once its confirmed copy is stored. */
export class EditQueue {
  readonly disk: Disk;
  private readonly store: QueueStore;
  private readonly commits = new Set<Commit>();
  private readonly editsById = new Map<string, QueuedEdit>();
  private readonly seen = new Set<string>();
  private readonly inOrder = inTurn();
  private lastNumber = 0;

  constructor(
    private readonly context: BoardContext,
    private readonly replica: Replica,
    private readonly onChange: () => void,
  ) {
    this.disk = new Disk(onChange);
    this.store = new QueueStore(context);
  }

  /** Counts elements, and at least one for a commit until it has left. */
  get unsaved(): number {
    let count = 0;
    for (const { proposed, edits } of this.commits) {
      const sent = edits.reduce(
        (sum, edit) => sum + (isOnServer(edit) ? edit.elements.length : 0),
        0,
      );
      count += Math.max(1, proposed.length - sent);
    }
    return count;
  }

  /** Something here will move on with no help from the person. */
  get isMoving(): boolean {
    return [...this.commits].some(({ edits }) => !edits.some(({ state }) => state === 'refused'));
  }

  find(editId: string): QueuedEdit | undefined {
    return this.editsById.get(editId);
  }

  /** Oldest first. */
  inState(...states: QueuedEdit['state'][]): QueuedEdit[] {
    return [...this.editsById.values()].filter(({ state }) => states.includes(state));
  }

  mark(edits: readonly QueuedEdit[], state: QueuedEdit['state']): void {
    const changing = edits.filter((edit) => edit.state !== 'heard');
    for (const edit of changing) edit.state = state;
    if (changing.length > 0) this.onChange();
  }

  add(elements: readonly BoardElement[]): void {
    const { uid, deviceTime, randomId } = this.context;
    this.lastNumber = Math.max(this.lastNumber + 1, deviceTime());
    const number = this.lastNumber.toString(RADIX).padStart(9, '0');
    const newId = () => `${number}-${randomId().slice(-12)}`;
    const touchesOthers = !elements.every((element) => isOwnMark(element, uid));
    const commit = this.show(newId(), touchesOthers, elements);

    void this.inOrder(async () => {
      const edits = (await inSlices(packEdits(elements))).map((body) => ({ ...body, id: newId() }));
      const write = () => this.store.write({ ...commit, edits });
      // A full device must not keep the work from the server too.
      if (!(await this.disk.attempt(write))) commit.stored = this.disk.insist(write);
      this.release(commit, edits);
      this.onChange();
    });
    this.onChange();
  }

  /** Takes up whatever an earlier run, or another tab, has left on the device. */
  restore(): Promise<void> {
    return this.inOrder(async () => {
      const ids = (await this.store.ids()).filter((id) => !this.seen.has(id));
      for (const stored of await Promise.all(ids.map((id) => this.store.read(id)))) {
        if (!stored) continue;
        const { id, touchesOthers, edits } = stored;
        this.lastNumber = Math.max(this.lastNumber, parseInt(id, RADIX));
        const elements = edits.flatMap((edit) => edit.elements);
        this.release(this.show(id, touchesOthers, elements), edits);
      }
      this.onChange();
    });
  }

  /** The server's copies of these edits are merged, and `kept` resolves once they are stored. */
  settle(heard: readonly QueuedEdit[], kept: Promise<void>): void {
    const commits = new Set(heard.filter(({ state }) => state !== 'heard').map((e) => e.commit));
    this.mark(heard, 'heard');
    for (const commit of commits) {
      if (commit.edits.every(({ state }) => state === 'heard')) void this.drop(commit, kept);
    }
  }

  /** For when access has ended, so that nothing more will be heard. */
  refuseAll(): void {
    this.settle(this.inState('accepted'), Promise.resolve());
    this.mark(this.inState('waiting'), 'refused');
  }

  async discardRefused(): Promise<void> {
    const commits = new Set(this.inState('refused').map(({ commit }) => commit));
    await Promise.all([...commits].map((commit) => this.drop(commit)));
  }

  async erase(): Promise<void> {
    await this.disk.close();
    for (const id of await this.store.ids()) await this.store.remove(id);
  }

  private show(id: string, touchesOthers: boolean, elements: readonly BoardElement[]): Commit {
    const proposed = versionsOf({ id, at: Infinity, elements });
    const commit = { id, touchesOthers, proposed, edits: [] };
    this.seen.add(id);
    this.commits.add(commit);
    this.replica.propose(proposed);
    return commit;
  }

  private release(commit: Commit, edits: StoredCommit['edits']): void {
    commit.edits = edits.map((edit) => ({ ...edit, commit, state: 'waiting' }));
    for (const edit of commit.edits) this.editsById.set(edit.id, edit);
  }

  private async drop(commit: Commit, kept?: Promise<void>): Promise<void> {
    for (const { id } of commit.edits) this.editsById.delete(id);
    await inSlices(this.replica.withdraw(commit.proposed));
    await Promise.all([kept, commit.stored]);
    await this.disk.insist(() => this.store.remove(commit.id));
    this.commits.delete(commit);
    this.onChange();
  }
}
