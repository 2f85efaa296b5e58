import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormText, useNewId, useSchemaForm } from '@/components';
import { title } from '@/domain/fields';

const nameSchema = z.object({ name: title });

export interface NameRequest {
  title: string;
  suggestion: string;
  submitLabel?: string;
  /** `newId` stays the same through retries, for whatever is being created. */
  save: (name: string, newId: string) => Promise<unknown>;
}

export function NameDialog(props: NameRequest & { onClose: () => void }) {
  const { suggestion, save, ...dialog } = props;
  const { t } = useTranslation();
  const newId = useNewId();
  const form = useSchemaForm(nameSchema, { name: suggestion }, async ({ name }) => {
    await save(name, newId);
    dialog.onClose();
  });
  return (
    <FormDialog form={form} {...dialog}>
      <FormText form={form} name="name" label={t('name')} autoFocus selectTextOnFocus />
    </FormDialog>
  );
}
