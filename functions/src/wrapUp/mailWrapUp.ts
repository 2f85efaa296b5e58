import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/wrapUp/contracts';
import { wrapUpPath, wrapUpSchema, type WrapUp } from '@/domain/wrapUp/wrapUp';
import { db } from '../lib/admin';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { requireContact } from '../lib/rows';
import type { Message } from '../mail/message';
import { familyRecipients, type Recipient } from '../mail/recipients';
import { SENDS_MAIL, trySendMail } from '../mail/send';
import { wrapUpMail } from './wrapUpMail';
import { requireTaughtLesson, wrapUpsOf } from './wrapUps';

/** Notes the mail before sending it, so that two calls at once send one. False if it failed. */
async function sendOnce(wrapUp: WrapUp, { uid }: Recipient, message: Message) {
  const path = wrapUpPath(wrapUp.id);
  const isFirst = await db.runTransaction(async (transaction) => {
    const { mailedTo } = await requireRow(wrapUpSchema, path, transaction);
    transaction.update(db.doc(path), { mailedTo: FieldValue.arrayUnion(uid) });
    return !mailedTo.includes(uid);
  });
  if (!isFirst || (await trySendMail(message))) return true;
  await db.doc(path).update({ mailedTo: FieldValue.arrayRemove(uid) });
  return false;
}

export const mailWrapUp = implement(
  contracts.mailWrapUp,
  async ({ lessonId, pages }, caller) => {
    const lesson = await requireTaughtLesson(caller.uid, lessonId);
    const wrapUps = await wrapUpsOf(lessonId);
    const students = await Promise.all(wrapUps.map(({ studentId }) => requireContact(studentId)));
    const pdf = pages ? Buffer.from(pages, 'base64') : null;

    const sending = (await familyRecipients(students)).map(async (recipient) => {
      const wrapUp = wrapUps.find(({ studentId }) => studentId === recipient.students[0]?.id);
      if (!wrapUp) return true;
      const message = await wrapUpMail({ lesson, wrapUp, recipient, pdf });
      return sendOnce(wrapUp, recipient, { ...message, replyTo: caller.email });
    });
    if ((await Promise.all(sending)).includes(false)) throw new AppError('wrapUpNotMailed');
  },
  { ...SENDS_MAIL, memory: '1GiB', timeoutSeconds: 300 },
);
