import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Dialog, FormText, useSchemaForm } from '@/components';
import { Button, Row } from '@/design-system';
import { tombstoneOf } from '@/domain/board';
import { pageNumbers } from '@/domain/documents/pageChoice';
import type { PageElement } from '@/domain/documents/pages';
import type { ExtensionProps } from '@/features/editor';
import { useServices } from '@/services/context';
import { storedPreview } from '@/services/documents';
import { showToast } from '@/state/toast';
import type { PageInView } from '../hooks/usePageInView';
import { PageGrid } from './PageGrid';

interface PagesDialogProps extends PageInView, Pick<ExtensionProps, 'board' | 'editor'> {
  goTo(index: number): void;
  onClose(): void;
}

export function PagesDialog({ board, editor, pages, index, goTo, onClose }: PagesDialogProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'navigator' });
  const { media } = useServices();
  const count = pages.length;

  function open(position = index + 1) {
    onClose();
    goTo(position - 1);
  }

  function remove(removed: PageElement[]) {
    onClose();
    editor.commit(removed.map(tombstoneOf));
    showToast(t('removed', { count: removed.length }));
  }

  const schema = z.object({ page: pageNumbers(count) });
  const form = useSchemaForm(schema, { page: '' }, ({ page }) => open(page[0]));
  const removals = pages.every((page) => board.mayChange(page)) && (
    <Row wrap justify="center">
      <Button
        variant="quietDanger"
        label={t('removeOne', { page: index + 1 })}
        onPress={() => remove(pages.slice(index, index + 1))}
      />
      {count > 1 && (
        <Button variant="quietDanger" label={t('removeAll')} onPress={() => remove(pages)} />
      )}
    </Row>
  );

  return (
    <Dialog
      title={t('title')}
      width={count > 3 ? 'column' : 'formColumn'}
      footer={removals}
      onClose={onClose}
    >
      {count > 3 && (
        <FormText
          form={form}
          name="page"
          label={t('goTo')}
          inputMode="numeric"
          action={{ icon: ArrowRight, label: t('go'), onPress: form.submit }}
        />
      )}
      <PageGrid
        count={count}
        role="radio"
        marked={[index + 1]}
        preview={storedPreview({ media, place: board.place }, pages)}
        onPress={open}
      />
    </Dialog>
  );
}
