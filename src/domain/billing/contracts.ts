import * as z from 'zod';
import { contract } from '../contract';
import { documentId, failsWith, instant, localDate, optionalText, requiredText } from '../fields';
import { ledgerId } from './ids';
import { currencyCode, positiveAmount, rateAmount, signedAmount } from './money';
import { periodSchema } from './period';
import { basisSchema, rateSchema } from './ratePackage';
import { attendanceSchema, outcomeSchema } from './record';
import { spanSchema } from './span';
import { statementSchema } from './statement';

export const packageName = requiredText(60);
export const entryNote = optionalText(200);
export const entryReason = requiredText(200);

export const savePackage = contract({
  name: 'savePackage',
  audience: 'account',
  input: z.object({
    id: documentId,
    practiceId: documentId,
    name: packageName,
    basis: basisSchema,
    amountMinor: rateAmount,
    currency: currencyCode,
    active: z.boolean().default(true),
  }),
  output: z.null(),
});

export const setDefaultPackage = contract({
  name: 'setDefaultPackage',
  audience: 'account',
  input: z.object({
    practiceId: documentId,
    teacherId: documentId,
    packageId: documentId.nullable(),
  }),
  output: z.null(),
});

/** Starting a lesson that is already live changes nothing. */
export const startLesson = contract({
  name: 'startLesson',
  audience: 'account',
  input: z.object({ lessonId: documentId }),
  output: z.object({ boardId: documentId }),
});

/** What End shows before it commits, by the server's clock. */
export const quoteLesson = contract({
  name: 'quoteLesson',
  audience: 'account',
  input: z.object({ lessonId: documentId }),
  output: z.object({
    now: instant,
    /** Null for a lesson that was never started, and can only be logged. */
    startedAt: instant.nullable(),
    together: spanSchema.nullable(),
    students: z.array(
      z.object({
        id: documentId,
        name: z.string(),
        payerId: documentId,
        rate: rateSchema.nullable(),
      }),
    ),
  }),
});

export type Quote = z.output<typeof quoteLesson.output>;

export const endLesson = contract({
  name: 'endLesson',
  audience: 'account',
  input: spanSchema.extend({
    lessonId: documentId,
    outcome: outcomeSchema.extract(['ended', 'logged', 'mistake']).default('ended'),
    /** By student. Anyone left out was present. */
    attendance: z.record(documentId, attendanceSchema).default({}),
  }),
  /** `alreadyEnded`: an earlier End or the sweep wrote the records, and this call did nothing. */
  output: z.object({ alreadyEnded: z.boolean() }),
});

const onAccount = {
  id: documentId,
  accountId: documentId,
  currency: currencyCode,
  date: localDate,
};

export const postEntry = contract({
  name: 'postEntry',
  audience: 'account',
  input: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('payment'),
      ...onAccount,
      amountMinor: positiveAmount,
      note: entryNote,
    }),
    z.object({
      type: z.literal('adjustment'),
      ...onAccount,
      amountMinor: signedAmount.refine((minor) => minor !== 0, failsWith('amountZero')),
      note: entryReason,
      /** The record that it corrects. */
      recordId: ledgerId.nullable().default(null),
    }),
    z.object({ type: z.literal('reversal'), entryId: ledgerId, note: entryReason }),
    z.object({
      type: z.literal('lateCancellation'),
      lessonId: documentId,
      studentId: documentId,
      amountMinor: positiveAmount,
      currency: currencyCode,
      note: entryNote,
    }),
  ]),
  output: z.object({ entryId: ledgerId }),
});

export const issueStatement = contract({
  name: 'issueStatement',
  audience: 'account',
  input: z.object({
    accountId: documentId,
    period: periodSchema,
    /** Also sends it to the payer. */
    byEmail: z.boolean().default(false),
  }),
  /** `html` is the page that is printed and mailed. */
  output: statementSchema.extend({ html: z.string() }),
});
