import type { StoredEdit } from './edit';
import { mergeEdits, mergeVersion, type Versions } from './merge';
import { readEdit } from './packedEdit';
import { readVersions } from './packedVersions';
import { finish } from './steps';

/** A board from the parts of its checkpoint and the edits that came after. */
export async function rebuildBoard(
  parts: readonly Uint8Array[],
  edits: AsyncIterable<StoredEdit> | Iterable<StoredEdit>,
): Promise<Versions> {
  const versions: Versions = new Map();
  for (const part of parts) {
    const sound = finish(readVersions(part, (version) => mergeVersion(versions, version)));
    if (!sound) throw new Error('A checkpoint is damaged.');
  }
  for await (const edit of edits) mergeEdits([finish(readEdit(edit))], versions);
  return versions;
}
