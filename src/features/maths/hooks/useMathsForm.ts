import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type * as z from 'zod';
import { useSchemaForm } from '@/components';
import type { MathsSource } from '@/domain/maths/source';
import { usePreview } from './usePreview';

export interface MathsDialogProps<Source> {
  initial: Source;
  color: string;
  submitLabel: string;
  onSave(source: Source): Promise<void>;
  onClose(): void;
}

/** Keyboards must not capitalise or correct a formula. */
export const AS_TYPED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** A form with a live preview, whose failure is always about what is typed now. */
export function useMathsForm<Source extends MathsSource>(
  schema: z.ZodType<Source, Source>,
  initial: Source,
  save: (source: Source) => Promise<void>,
) {
  const [submitted, setSubmitted] = useState('');
  const form = useSchemaForm(schema, initial as DefaultValues<Source>, (source) => {
    setSubmitted(JSON.stringify(source));
    return save(source);
  });
  const source = schema.safeParse(form.watch()).data;
  const preview = usePreview(source);
  const failure = JSON.stringify(source) === submitted ? form.failure : null;
  return { form: { ...form, failure }, preview };
}
