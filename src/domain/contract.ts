import type * as z from 'zod';

/** `account` shuts guests out; `participant` lets them in; `anyone` needs no sign-in. */
export type Audience = 'account' | 'participant' | 'anyone';

/** One callable function, as both the app and the server know it. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  Who extends Audience = Audience,
> {
  name: string;
  audience: Who;
  input: Input;
  output: Output;
}

export function contract<Input extends z.ZodType, Output extends z.ZodType, Who extends Audience>(
  description: Contract<Input, Output, Who>,
) {
  return description;
}

/** Callables carry JSON. This turns Dates into the text that `instant` reads back. */
export const toJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));
