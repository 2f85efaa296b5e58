import type { Contact } from '../people/contact';
import { folded } from '../search';
import type { ImportRow, Person } from './contracts';

/** A parent who is already a contact, or one whom the import will add. */
export interface Family extends Person {
  contact: Contact | null;
  /** The opening balances that other rows have given it. */
  openings: Set<string>;
}

type Admission =
  | { status: 'new'; family: Family | null }
  | { status: 'known' | 'repeatedStudent' | 'repeatedBalance' };

interface Enrolled extends Person {
  family: Family | null;
  fromFile: boolean;
}

const nameKey = ({ name }: Person) => folded(name).replace(/[\s'’.,–-]/g, '');
const emailsDiffer = (one: Person, other: Person) =>
  Boolean(one.email && other.email && one.email !== other.email);

const openingOf = ({ openingMinor, currency }: ImportRow) => `${openingMinor} ${currency}`;

function file<Item>(index: Map<string, Item[]>, key: string, item: Item): void {
  index.set(key, [...(index.get(key) ?? []), item]);
}

/** Knows who is in a practice, so that the preview and the server agree on who is new. */
export class Register {
  private readonly familiesByName = new Map<string, Family[]>();
  private readonly familiesByEmail = new Map<string, Family>();
  private readonly students = new Map<string, Enrolled[]>();

  constructor(contacts: readonly Contact[], rows: readonly ImportRow[]) {
    const families = new Map<string | null, Family>();
    for (const contact of contacts.filter(({ kind }) => kind === 'parent')) {
      families.set(contact.id, this.addFamily(contact, contact));
    }
    for (const student of contacts.filter(({ kind }) => kind === 'student')) {
      const family = families.get(student.parentId) ?? null;
      file(this.students, nameKey(student), { ...student, family, fromFile: false });
    }
    // A row that was imported before can stand below a sibling's that has been mended since.
    for (const row of rows) {
      const family = row.parent && this.findFamily(row.parent);
      if (this.findStudent(row.student, row.parent, family)) family?.openings.add(openingOf(row));
    }
  }

  /** Rows are admitted in the file's order, since each is checked against those before it. */
  admit(row: ImportRow): Admission {
    const { student, parent, openingMinor } = row;
    const knownFamily = parent && this.findFamily(parent);
    const namesake = this.findStudent(student, parent, knownFamily);
    if (namesake) return { status: namesake.fromFile ? 'repeatedStudent' : 'known' };

    const opening = openingOf(row);
    // Siblings' balances add up, but the same figure twice may be the family's, on each row.
    if (openingMinor !== 0 && knownFamily?.openings.has(opening)) {
      return { status: 'repeatedBalance' };
    }
    const family = knownFamily ?? (parent && this.addFamily(parent, null));
    family?.openings.add(opening);
    if (family && !family.contact) family.email ??= parent?.email ?? null;
    file(this.students, nameKey(student), { ...student, family, fromFile: true });
    return { status: 'new', family };
  }

  private findStudent(student: Person, parent: Person | null, family?: Family | null) {
    const isSame = (other: Enrolled) =>
      parent && other.family
        ? other.family === family || nameKey(other.family) === nameKey(parent)
        : !emailsDiffer(student, other);
    return this.students.get(nameKey(student))?.find(isSame);
  }

  private findFamily(parent: Person): Family | undefined {
    const namesakes = this.familiesByName.get(nameKey(parent));
    return (
      this.familiesByEmail.get(parent.email ?? '') ??
      namesakes?.find((family) => !emailsDiffer(family, parent))
    );
  }

  private addFamily({ name, email }: Person, contact: Contact | null): Family {
    const family = { name, email, contact, openings: new Set<string>() };
    file(this.familiesByName, nameKey(family), family);
    if (email) this.familiesByEmail.set(email, family);
    return family;
  }
}
