import type { Period } from '@/domain/billing/period';
import { seesTeam } from '@/domain/organisation/staff';
import {
  entriesIn,
  recordsIn,
  type EntryScope,
  type RecordScope,
} from '@/services/api/billing.api';
import { listWhole } from '@/services/api/listWhole';
import { familyContacts, practiceContacts } from '@/services/api/people.api';
import { teamOf } from '@/services/api/session.api';
import { useServices } from '@/services/context';
import { shareCsv } from '@/services/csv';
import type { Database } from '@/services/firebase/database';
import { useAccount, type Account } from '@/state/session';
import { entriesTable, recordsTable, type NameOf } from '../csvTables';

async function readNames(database: Database, { uid, staff }: Account): Promise<NameOf> {
  const people = await Promise.all([
    database.list(staff ? practiceContacts(staff) : familyContacts(uid)),
    staff && seesTeam(staff) ? database.list(teamOf(staff.practice.id)) : [],
    staff ? [staff.member] : [],
  ]);
  const names = new Map<string | null, string>(
    people.flat().map((one) => [one.id, 'name' in one ? one.name : one.displayName]),
  );
  return (id) => names.get(id) ?? '';
}

/** Exports hold every matching row, oldest first, and not only the page in view. */
export function useCsvExport() {
  const { database } = useServices();
  const account = useAccount();
  const zone = account.staff?.practice.timezone ?? account.profile.timezone;

  return {
    async exportEntries(title: string, scope: EntryScope, period?: Period) {
      const [nameOf, entries] = await Promise.all([
        readNames(database, account),
        listWhole(database, entriesIn(scope, period)),
      ]);
      await shareCsv(title, entriesTable(entries.reverse(), nameOf));
    },

    async exportRecords(title: string, scopes: readonly RecordScope[], period: Period) {
      const [nameOf, ...lists] = await Promise.all([
        readNames(database, account),
        ...scopes.map((scope) => listWhole(database, recordsIn(scope, period))),
      ]);
      const records = lists.flat().sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime());
      await shareCsv(title, recordsTable(records, nameOf, zone));
    },
  };
}
