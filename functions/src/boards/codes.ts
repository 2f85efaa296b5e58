import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import {
  inviteCodePath,
  inviteCodeSchema,
  lessonCodeExpiry,
  type InviteCode,
} from '@/domain/sharing/inviteCode';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { finishAll } from '../lib/finishAll';
import { defineFollowUp } from '../lib/followUps';
import { findLesson } from '../lib/rows';
import { dismiss, listMembers, membersOf } from './members';

export const activeCodes = () => db.collection('inviteCodes').where('active', '==', true);
export const codesOfBoard = (boardId: string) => activeCodes().where('boardId', '==', boardId);
export const listCodes = (query: Query, within?: Transaction) =>
  listRows(inviteCodeSchema, query, within);

/** A lesson's code expires by the lesson as it is now, whatever the code has stored. */
export async function expiryOf(code: InviteCode, now: Date): Promise<Date> {
  const lesson = code.lessonId && (await findLesson(code.lessonId));
  return lesson ? lessonCodeExpiry(lesson, now) : code.expiresAt;
}

/** It then admits nobody new, and those who joined with it stay. */
export function closeCode(transaction: Transaction, { code }: InviteCode): void {
  transaction.update(db.doc(inviteCodePath(code)), { closed: true });
}

export function noteFormerTeachers(transaction: Transaction, { code }: InviteCode, uids: string[]) {
  const formerTeacherIds = FieldValue.arrayUnion(...uids);
  transaction.update(db.doc(inviteCodePath(code)), { formerTeacherIds });
}

/** Ends a code, and in the same transaction the memberships of all who joined with it. */
export function retireCode(code: InviteCode, change: Partial<InviteCode>): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const reference = db.doc(inviteCodePath(code.code));
    const joined = membersOf(code.boardId).where('inviteId', '==', code.inviteId);
    (await listMembers(joined, transaction)).forEach((member) => dismiss(transaction, member));
    transaction.update(reference, { ...change, active: false });
  });
}

export const revokeCode = (code: InviteCode) => retireCode(code, { revoked: true });

export async function revokeCodes(query: Query): Promise<void> {
  for (const code of await listCodes(query)) await revokeCode(code);
}

const codesOfLesson = (lessonId: string) => activeCodes().where('lessonId', '==', lessonId);

export const revokeLessonCodes = defineFollowUp('lessonCodes', (...lessonIds) =>
  finishAll(lessonIds.map((id) => revokeCodes(codesOfLesson(id)))),
);

/** Call this once a lesson's move or end is saved, so that its codes show their new expiry. */
export async function moveLessonCodes(lessonId: string): Promise<void> {
  for (const code of await listCodes(codesOfLesson(lessonId))) {
    await db.doc(inviteCodePath(code.code)).update({ expiresAt: await expiryOf(code, new Date()) });
  }
}
