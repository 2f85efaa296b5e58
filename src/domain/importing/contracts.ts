import * as z from 'zod';
import { currencyCode, rateAmount, signedAmount } from '../billing/money';
import { basisSchema } from '../billing/ratePackage';
import { contract } from '../contract';
import { documentId, emailAddress, personName } from '../fields';

export const MOST_ROWS = 2000;
export const MOST_MEGABYTES = 2;

const person = z.object({ name: personName, email: emailAddress.nullable() });

export const importRowSchema = z.object({
  student: person,
  parent: person.nullable(),
  currency: currencyCode,
  rate: z.object({ basis: basisSchema, rateMinor: rateAmount }).nullable(),
  /** Negative when it is owed. */
  openingMinor: signedAmount,
});

export type Person = z.infer<typeof person>;
export type ImportRow = z.infer<typeof importRowSchema>;

/** Adds the students who are not there yet, so a call that failed can be made again. */
export const importStudents = contract({
  name: 'importStudents',
  audience: 'account',
  input: z.object({ practiceId: documentId, rows: z.array(importRowSchema).max(MOST_ROWS) }),
  output: z.object({ added: z.int() }),
});
