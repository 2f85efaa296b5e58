import * as z from 'zod';
import { emailAddress, failsWith } from '../fields';

export const SHORTEST_PASSWORD = 8;

export const newPassword = z
  .string()
  .min(SHORTEST_PASSWORD, failsWith('shortPassword'))
  .max(256, failsWith('tooLong'));

export const credentials = z.object({
  email: emailAddress,
  password: z.string().min(1, failsWith('required')),
});

export type Credentials = z.output<typeof credentials>;
