import * as z from 'zod';
import { contract } from '../contract';
import { personName, timeZoneName } from '../fields';

export const chosenRole = z.enum(['teacher', 'parent', 'student']);

export const createProfile = contract({
  name: 'createProfile',
  audience: 'account',
  input: z.object({ role: chosenRole, displayName: personName, timezone: timeZoneName }),
  output: z.null(),
});
