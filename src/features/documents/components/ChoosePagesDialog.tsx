import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { allPages, describePages, pageNumbers } from '@/domain/documents/pageChoice';
import type { PdfToChooseFrom } from '@/services/documents';
import { PageGrid } from './PageGrid';

interface ChoosePagesDialogProps {
  name: string;
  pdf: PdfToChooseFrom;
  choose(pages: number[]): void;
  cancel(): void;
}

export function ChoosePagesDialog({ name, pdf, choose, cancel }: ChoosePagesDialogProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'choose' });
  const count = pdf.sizes.length;
  const schema = z.object({ pages: pageNumbers(count) });
  const form = useSchemaForm(schema, { pages: '' }, ({ pages }) =>
    choose(pages.length > 0 ? pages : allPages(count)),
  );
  const typed = form.watch('pages');
  const chosen = schema.shape.pages.safeParse(typed).data ?? [];

  function toggle(page: number) {
    const next = chosen.includes(page) ? chosen.filter((one) => one !== page) : [...chosen, page];
    form.setValue('pages', describePages(next), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormDialog
      title={name}
      width={count > 3 ? 'column' : 'formColumn'}
      form={form}
      submitLabel={
        typed.trim() ? t('insertSome', { count: chosen.length }) : t('insertAll', { count })
      }
      onClose={cancel}
    >
      <FormText
        form={form}
        name="pages"
        label={t('label')}
        placeholder={t('all', { count })}
        hint={t('hint')}
        keyboardType="numbers-and-punctuation"
      />
      <PageGrid
        count={count}
        role="checkbox"
        marked={chosen}
        preview={pdf.preview}
        onPress={toggle}
      />
    </FormDialog>
  );
}
