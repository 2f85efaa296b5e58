import { readFileSync } from 'node:fs';
import { FIRESTORE_CONTROL_URL, PROJECT_ID } from '../addresses';

interface IndexField {
  fieldPath: string;
  order?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string }[];
  }[];
}

/** The fields before the last are matched by equality, so their order is free. */
function describe({ collectionGroup, queryScope, fields }: Index): string {
  const named = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order ?? 'CONTAINS'}`);
  const sorted = [...named.slice(0, -1).sort(), ...named.slice(-1)];
  return `${queryScope} ${collectionGroup}: ${sorted.join(', ')}`;
}

export function undeclared(needed: Index[], { indexes, fieldOverrides }: IndexFile): string[] {
  const singles = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  );
  const declared = new Set([...indexes, ...singles].map(describe));
  return [...new Set(needed.map(describe))].filter((index) => !declared.has(index));
}

/** The emulator enforces no index, but reports those that the queries it ran would have needed. */
export async function missingIndexes(): Promise<string[]> {
  const response = await fetch(
    `${FIRESTORE_CONTROL_URL}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator's index report answered ${response.status}.`);
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  const needed = reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.split('/').at(-3) ?? '',
  }));
  return undeclared(needed, JSON.parse(readFileSync('firestore.indexes.json', 'utf8')));
}
