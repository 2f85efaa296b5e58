import { BlockWriter, entryOf, readBlock } from './block';
import { MAX_EDIT_BYTES } from './edit';
import { FRAME_OVERHEAD, joinFrames, readFrames } from './frames';
import type { Version } from './merge';
import type { Steps } from './steps';

// Merged versions, as the device's log and the server's checkpoints both keep them. Their
// elements were validated on the way in, so a checksum is all that reading them back needs.

/** Under Firestore's limit for a document. */
export const PART_BYTES = 900_000;

/** Few enough rows for a phone to read a block in a millisecond or two. */
const BLOCK = { bytes: MAX_EDIT_BYTES / 4, rows: 100 };

/** Parts that can each be read alone. */
export function* packVersions(
  versions: Iterable<Version>,
  mostBytes = PART_BYTES,
): Steps<Uint8Array[]> {
  const writer = new BlockWriter(BLOCK);
  for (const { element, time, editId } of versions) {
    writer.add(entryOf(element, element.updatedAt - time, editId));
    yield;
  }
  const parts: Uint8Array[] = [];
  const blocks = writer.end();
  while (blocks.length > 0) {
    let bytes = 0;
    const tooMany = blocks.findIndex(
      ({ length }) => (bytes += length + FRAME_OVERHEAD) > mostBytes,
    );
    parts.push(yield* joinFrames(blocks.splice(0, tooMany < 0 ? Infinity : Math.max(tooMany, 1))));
  }
  return parts;
}

/** Hands over each version in a part, and says whether all of the part was sound. */
export const readVersions = (part: Uint8Array, take: (version: Version) => void): Steps<boolean> =>
  readFrames(part, (block) =>
    readBlock(block, BLOCK.rows, (element, ahead, editId) =>
      take({ element, time: element.updatedAt - Number(ahead), editId: String(editId) }),
    ),
  );
