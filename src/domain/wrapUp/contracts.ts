import * as z from 'zod';
import { ledgerId } from '../billing/ids';
import { contract } from '../contract';
import { documentId, failsWith, localDate, optionalText } from '../fields';

/** Encoded for mail, this stays under the 10 MB that strict mail servers allow. */
export const MOST_PAGES_BYTES = 6_000_000;

export const wrapUpTexts = z.object({
  summary: optionalText(4000),
  homework: optionalText(4000),
  /** Empty for homework with no date. */
  dueDate: z.union([z.literal(''), localDate], failsWith('invalidDate')),
  notes: optionalText(8000),
});

export type WrapUpTexts = z.output<typeof wrapUpTexts>;

export const saveWrapUp = contract({
  name: 'saveWrapUp',
  audience: 'account',
  input: wrapUpTexts.extend({
    lessonId: documentId,
    /** End starts blank, and on a second device must not wipe out what the first one saved. */
    blanksKeepSaved: z.boolean().default(false),
  }),
  output: z.null(),
});

/** Mails a saved wrap-up to each linked member of a family who has not had it yet. */
export const mailWrapUp = contract({
  name: 'mailWrapUp',
  audience: 'account',
  input: z.object({
    lessonId: documentId,
    /** A PDF, in base64. */
    pages: z
      .string()
      .startsWith('JVBERi')
      .max((MOST_PAGES_BYTES * 4) / 3, failsWith('pagesTooLarge'))
      .nullable(),
  }),
  output: z.null(),
});

export const markHomework = contract({
  name: 'markHomework',
  audience: 'account',
  input: z.object({ wrapUpId: ledgerId, done: z.boolean() }),
  output: z.null(),
});
