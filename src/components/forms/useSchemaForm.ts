import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

export interface FormStatus {
  /** Validates, then saves. Calls made while it is saving are ignored. */
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last save failed. The typed values stay. */
  failure: unknown;
}

export type SchemaForm<Input extends FieldValues, Output = unknown> = FormStatus &
  UseFormReturn<Input, unknown, Output>;

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  const saving = useRef(false);

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      setFailure(error);
    } finally {
      saving.current = false;
    }
  }

  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  return { ...form, submit, busy, dirty, failure };
}
