import * as z from 'zod';
import { localDate } from '../fields';
import { entrySchema } from './ledger';

const lineSchema = z.object({
  entry: entrySchema,
  studentName: z.string().nullable(),
  totalMinor: z.int(),
});

const ledgerSchema = z.object({
  currency: z.string(),
  openingMinor: z.int(),
  closingMinor: z.int(),
  /** Oldest first. */
  lines: z.array(lineSchema),
});

export const statementSchema = z.object({
  practiceName: z.string(),
  payerName: z.string(),
  from: localDate,
  to: localDate,
  ledgers: z.array(ledgerSchema),
});

export type Statement = z.infer<typeof statementSchema>;
export type StatementLedger = z.infer<typeof ledgerSchema>;
export type StatementLine = z.infer<typeof lineSchema>;
