import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type * as z from 'zod';
import { toJson, type Audience, type Contract } from '@/domain/contract';
import { AppError, type ErrorCode } from '@/domain/errors';
import { GUEST_PREFIX } from '@/domain/sharing/member';
import { db } from './admin';

export interface Caller {
  uid: string;
  email: string | null;
  emailVerified: boolean;
  /** Set only for a guest, who may act on this board and nothing else. */
  guestBoardId: string | null;
  /** The code that let a notebook's guest in. */
  guestInviteId?: string;
}

type CallerFor<Who extends Audience> = Who extends 'anyone' ? Caller | null : Caller;
type Reply<Output> = null extends Output ? Output | void : Output;

const STATUS: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unknown: 'internal',
  signInRequired: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  tooManyAttempts: 'resource-exhausted',
  invalidInput: 'invalid-argument',
};

type Login = NonNullable<CallableRequest['auth']>;

/** A token issued before the address's real owner claimed the login. */
const isOusted = async ({ uid, token }: Login) =>
  !token.email_verified && !token.guest && (await db.doc(`reclaimedLogins/${uid}`).get()).exists;

/** Firebase lets a guest add a password to their uid, and sign in again without a guest's claims. */
const isGuestInDisguise = ({ uid, token }: Login) => uid.startsWith(GUEST_PREFIX) && !token.guest;

async function admit({ auth }: CallableRequest, audience: Audience): Promise<Caller | null> {
  if (!auth || isGuestInDisguise(auth) || (await isOusted(auth))) {
    if (audience === 'anyone') return null;
    throw new AppError('signInRequired');
  }
  const { uid, token } = auth;
  if (token.guest && audience === 'account') throw new AppError('notAllowed');
  return {
    uid,
    email: token.email ?? null,
    emailVerified: token.email_verified === true,
    guestBoardId: token.guest ? String(token.boardId) : null,
    guestInviteId: token.inviteId,
  };
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const parsed = schema.safeParse(data, { error: (): ErrorCode => 'invalidInput' });
  if (parsed.success) return parsed.data;
  throw new AppError(parsed.error.issues[0]?.message as ErrorCode);
}

function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof AppError)) logger.error(error);
  const { code, values } = error instanceof AppError ? error : new AppError('unknown');
  return new HttpsError(STATUS[code] ?? 'failed-precondition', code, { code, values });
}

/** A callable that admits only its contract's audience, and only input that fits its schema. */
export function implement<Input extends z.ZodType, Output extends z.ZodType, Who extends Audience>(
  contract: Contract<Input, Output, Who>,
  handle: (
    input: z.output<Input>,
    caller: CallerFor<Who>,
    request: CallableRequest,
  ) => Promise<Reply<z.output<Output>>>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    try {
      const caller = (await admit(request, contract.audience)) as CallerFor<Who>;
      return toJson(await handle(parseInput(contract.input, request.data), caller, request));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
