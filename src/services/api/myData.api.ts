import type * as z from 'zod';
import type { Profile } from '@/domain/accounts/profile';
import { seesWholeLedger } from '@/domain/billing/access';
import { entrySchema } from '@/domain/billing/ledger';
import { ratePackageSchema } from '@/domain/billing/ratePackage';
import { lessonRecordSchema } from '@/domain/billing/record';
import { lessonSchema } from '@/domain/lessons/lesson';
import { isAdmin, staffSchema, type Staff } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';
import { boardSchema } from '@/domain/sharing/board';
import { lessonNotesPath, lessonNotesSchema, wrapUpSchema } from '@/domain/wrapUp/wrapUp';
import type { Database, Filter } from '../firebase/database';
import { attendedBy, visibleTo } from './lessons.api';
import { familyContacts, practiceContacts } from './people.api';
import { practiceById, teamMemberOf } from './session.api';

const SCHEMAS = {
  boards: boardSchema.pick({ id: true, title: true, createdAt: true, updatedAt: true }),
  lessons: lessonSchema,
  lessonRecords: lessonRecordSchema,
  ratePackages: ratePackageSchema,
  transactions: entrySchema,
  wrapUps: wrapUpSchema,
};

/** All of a collection's rows in any of the scopes. */
async function rowsIn(
  database: Database,
  collection: keyof typeof SCHEMAS,
  ...scopes: (readonly Filter[])[]
) {
  const schema: z.ZodType = SCHEMAS[collection];
  const lists = scopes.map((where) => database.list({ collection, schema, where }));
  return (await Promise.all(lists)).flat();
}

const paidBy = (field: 'accountId' | 'payerId', payers: Contact[]) =>
  payers.map(({ id, practiceId }): Filter[] => [
    ['practiceId', '==', practiceId],
    [field, '==', id],
  ]);

async function readStaff(database: Database, practiceId: string, uid: string): Promise<Staff> {
  const practice = await database.get(practiceById(practiceId));
  return staffSchema.parse({ practice, member: await database.get(teamMemberOf(practiceId, uid)) });
}

async function readPractice(database: Database, practiceId: string, uid: string) {
  const staff = await readStaff(database, practiceId, uid);
  const whole: Filter[] = [['practiceId', '==', practiceId]];
  const contacts = await database.list(practiceContacts(staff));
  const ledgers = seesWholeLedger(staff)
    ? [whole]
    : paidBy('accountId', isAdmin(staff) ? contacts : []);
  const notes = { collection: lessonNotesPath(uid), schema: lessonNotesSchema, where: whole };
  return {
    ...staff,
    contacts,
    ratePackages: await rowsIn(database, 'ratePackages', whole),
    boards: await rowsIn(database, 'boards', [...whole, ['ownerId', '==', uid]]),
    lessons: await rowsIn(database, 'lessons', visibleTo(staff)),
    lessonRecords: await rowsIn(database, 'lessonRecords', visibleTo(staff)),
    wrapUps: await rowsIn(database, 'wrapUps', visibleTo(staff)),
    privateNotes: await database.list(notes),
    transactions: await rowsIn(database, 'transactions', ...ledgers),
  };
}

async function readFamily(database: Database, uid: string) {
  const contacts = await database.list(familyContacts(uid));
  return {
    contacts,
    boards: await rowsIn(database, 'boards', attendedBy(uid)),
    lessons: await rowsIn(database, 'lessons', attendedBy(uid)),
    lessonRecords: await rowsIn(database, 'lessonRecords', ...paidBy('payerId', contacts)),
    wrapUps: await rowsIn(database, 'wrapUps', attendedBy(uid)),
    transactions: await rowsIn(database, 'transactions', ...paidBy('accountId', contacts)),
  };
}

/** Read as the person themselves, so the rules keep out whatever is not theirs to see. */
export async function readMyData(database: Database, profile: Profile, emailVerified: boolean) {
  const { id: uid, practiceIds } = profile;
  return {
    exportedAt: new Date(),
    profile,
    practices: await Promise.all(practiceIds.map((id) => readPractice(database, id, uid))),
    family: emailVerified && practiceIds.length === 0 ? await readFamily(database, uid) : null,
    personalBoards: await rowsIn(database, 'boards', [
      ['practiceId', '==', null],
      ['ownerId', '==', uid],
    ]),
  };
}
