import * as contracts from '@/domain/billing/contracts';
import type { Statement } from '@/domain/billing/statement';
import { AppError } from '@/domain/errors';
import type { Contact } from '@/domain/people/contact';
import { implement, type Caller } from '../lib/implement';
import { requireContact } from '../lib/rows';
import { assertAdmin, assertMaySee, requireStaff } from '../lib/staff';
import { spend } from '../lib/throttle';
import { sendMail, SENDS_MAIL } from '../mail/send';
import { requireAccount } from './access';
import { readStatement } from './readStatement';
import { statementMail, statementPage } from './statementText';

const BY_ONE_SENDER = { action: 'statementsBy', most: 300, minutes: 60 };
const TO_ONE_ADDRESS = { action: 'statementsTo', most: 10, minutes: 60 };

async function assertReadsLedger({ uid, emailVerified }: Caller, payer: Contact) {
  if (emailVerified && payer.viewerIds.includes(uid)) return;
  const staff = await requireStaff(uid, payer.practiceId);
  assertAdmin(staff);
  assertMaySee(staff, payer.teacherIds);
}

async function send(statement: Statement, accountId: string, { uid, email }: Caller) {
  const { payer } = await requireAccount(uid, accountId);
  if (!payer.email) throw new AppError('payerHasNoEmail', { name: payer.name });
  await spend(BY_ONE_SENDER, uid);
  await spend(TO_ONE_ADDRESS, `${uid} ${payer.email}`);
  await sendMail({ ...statementMail(statement), to: payer.email, replyTo: email });
}

export const issueStatement = implement(
  contracts.issueStatement,
  async ({ accountId, period, byEmail }, caller) => {
    const payer = await requireContact(accountId);
    await assertReadsLedger(caller, payer);
    const statement = await readStatement(payer, period);
    if (byEmail) await send(statement, accountId, caller);
    return { ...statement, html: statementPage(statement) };
  },
  SENDS_MAIL,
);
