import * as z from 'zod';
import { currencyCode } from '@/domain/billing/money';
import { parseAmount } from '@/domain/billing/parseAmount';

export const amountFields = z.object({ amount: z.string(), currency: currencyCode });

type AmountFields = z.infer<typeof amountFields>;

/** Reads a form's typed `amount` in its `currency`, and holds it to the server's own `rule`. */
export function withAmount<Output extends AmountFields, Input>(
  fields: z.ZodType<Output, Input>,
  rule: z.ZodType<number>,
) {
  function read({ amount, currency }: AmountFields) {
    const parsed = parseAmount(amount, currency);
    if ('fault' in parsed) return { minor: 0, fault: parsed.fault };
    return { ...parsed, fault: rule.safeParse(parsed.minor).error?.issues[0]?.message };
  }
  return fields
    .superRefine((values, context) => {
      const { fault } = read(values);
      if (fault) context.addIssue({ code: 'custom', path: ['amount'], message: fault });
    })
    .transform((values) => ({ ...values, amountMinor: read(values).minor }));
}
