import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { profilePath, profileSchema } from '@/domain/accounts/profile';
import { packagePath, ratePackageSchema } from '@/domain/billing/ratePackage';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { practicePath, practiceSchema } from '@/domain/organisation/practice';
import { contactPath, contactSchema } from '@/domain/people/contact';
import { boardPath, boardSchema } from '@/domain/sharing/board';
import { findRow, requireRow } from './documents';

/** For a missing document, `find` gives null and `require` fails with `notFound`. */
const byId = <Row>(schema: z.ZodType<Row>, pathOf: (id: string) => string) =>
  [
    (id: string, within?: Transaction) => findRow(schema, pathOf(id), within),
    (id: string, within?: Transaction) => requireRow(schema, pathOf(id), within),
  ] as const;

export const [findBoard, requireBoard] = byId(boardSchema, boardPath);
export const [findContact, requireContact] = byId(contactSchema, contactPath);
export const [findLesson, requireLesson] = byId(lessonSchema, lessonPath);
export const [findPackage, requirePackage] = byId(ratePackageSchema, packagePath);
export const [findPractice, requirePractice] = byId(practiceSchema, practicePath);
export const [findProfile, requireProfile] = byId(profileSchema, profilePath);
