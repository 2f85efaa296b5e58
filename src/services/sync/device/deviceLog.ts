import { mergeVersion, type Version, type Versions } from '@/domain/sync/merge';
import { packVersions, PART_BYTES, readVersions } from '@/domain/sync/packedVersions';
import type { Replica } from '@/domain/sync/replica';
import { inTurn } from '../../inTurn';
import { inSlices } from '../inSlices';
import type { Surroundings } from '../surroundings';
import { Disk } from './disk';

const SMALL_BYTES = PART_BYTES / 4;
const MOST_SMALL_FILES = 100;

/**
 * A board's saved versions, as files that are never changed. Merging ignores order and repeats,
 * so two tabs can write side by side, and tidying can stop at any step: it removes a file only
 * after writing everything in it again.
 */
export class DeviceLog {
  readonly disk: Disk;
  private readonly smallFiles = new Set<string>();
  private readonly inOrder = inTurn();
  private gathered: (readonly Version[])[] = [];
  private tidying = false;

  constructor(
    private readonly around: Pick<Surroundings, 'bytes' | 'randomId'>,
    private readonly folder: string,
    onDiskChange: () => void,
  ) {
    this.disk = new Disk(onDiskChange);
  }

  /** Fills the replica with all that can be read, and returns the names of any damaged files. */
  async load(replica: Replica): Promise<string[]> {
    const soundness = new Map<string, boolean>();
    let count = 0;
    const take = (version: Version) => {
      count++;
      replica.merge(version);
    };
    // A file that has gone was tidied by another tab, into files that a new listing shows.
    for (let complete = false; !complete;) {
      const names = (await this.around.bytes.list(this.folder)).filter((n) => !soundness.has(n));
      const read = await this.readFiles(names, take);
      read.forEach((sound, name) => soundness.set(name, sound));
      complete = read.size === names.length;
    }
    await inSlices(replica.showAll());

    const names = [...soundness.keys()];
    const mostlySuperseded = count > 2 * replica.size + MOST_SMALL_FILES;
    if (mostlySuperseded) void this.tidy(names.filter((name) => soundness.get(name)));
    return names.filter((name) => !soundness.get(name));
  }

  /** Resolves once these versions, which share one file, and all before them are on the device. */
  append(versions: readonly Version[]): Promise<void> {
    this.gathered.push(versions);
    return this.inOrder(async () => {
      const waiting = this.gathered.flat();
      this.gathered = [];
      await this.store(await inSlices(packVersions(waiting, Infinity)));
    });
  }

  appendPacked(parts: readonly Uint8Array[]): Promise<void> {
    return this.inOrder(() => this.store(parts));
  }

  async remove(names: Iterable<string>): Promise<void> {
    for (const name of names)
      await this.disk.attempt(() => this.around.bytes.remove(this.keyOf(name)));
  }

  async erase(): Promise<void> {
    await this.disk.close();
    await this.around.bytes.removeFolder(this.folder);
  }

  private keyOf(name: string): string {
    return `${this.folder}/${name}`;
  }

  /** Whether each of the files that were there was sound. */
  private async readFiles(names: readonly string[], take: (version: Version) => void) {
    const files = await Promise.all(names.map((name) => this.around.bytes.read(this.keyOf(name))));
    const { smallFiles } = this;
    function* readAll() {
      const soundness = new Map<string, boolean>();
      for (const [index, name] of names.entries()) {
        const file = files[index];
        if (file) soundness.set(name, yield* readVersions(file, take));
        if (file && file.length < SMALL_BYTES) smallFiles.add(name);
      }
      return soundness;
    }
    return inSlices(readAll());
  }

  private async writeFile(part: Uint8Array): Promise<void> {
    const name = this.around.randomId();
    await this.around.bytes.write(this.keyOf(name), part);
    if (part.length < SMALL_BYTES) this.smallFiles.add(name);
  }

  private async store(parts: readonly Uint8Array[]): Promise<void> {
    for (const part of parts) await this.disk.insist(() => this.writeFile(part));
    if (this.smallFiles.size > MOST_SMALL_FILES) void this.tidy([...this.smallFiles]);
  }

  /** Rewrites files as a few large ones, without the versions that have been superseded. */
  private async tidy(names: readonly string[]): Promise<void> {
    if (this.tidying) return;
    this.tidying = true;
    await this.disk.attempt(async () => {
      const merged: Versions = new Map();
      const soundness = await this.readFiles(names, (version) => mergeVersion(merged, version));
      for (const part of await inSlices(packVersions(merged.values()))) await this.writeFile(part);
      await this.remove(names.filter((name) => soundness.get(name)));
    });
    names.forEach((name) => this.smallFiles.delete(name));
    this.tidying = false;
  }
}
