import * as z from 'zod';
import { documentId } from '../fields';

export const basisSchema = z.enum(['hourly', 'per_lesson']);

/** `ratePackages/{id}` */
export const ratePackageSchema = z.object({
  id: documentId,
  practiceId: documentId,
  /** Who created it. */
  teacherId: documentId,
  name: z.string(),
  basis: basisSchema,
  amountMinor: z.int(),
  currency: z.string(),
  /** An inactive package is no longer offered, but whoever has it keeps their price. */
  active: z.boolean(),
});

/** A package's price at one moment. Later edits to the package do not reach it. */
export const rateSchema = z.object({
  basis: basisSchema,
  rateMinor: z.int(),
  currency: z.string(),
});

export type Basis = z.infer<typeof basisSchema>;
export type RatePackage = z.infer<typeof ratePackageSchema>;
export type Rate = z.infer<typeof rateSchema>;

export const packagePath = (packageId: string) => `ratePackages/${packageId}`;

export const rateOf = ({ basis, amountMinor, currency }: RatePackage): Rate => ({
  basis,
  rateMinor: amountMinor,
  currency,
});
