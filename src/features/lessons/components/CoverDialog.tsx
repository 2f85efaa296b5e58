import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, FormSelect, useSchemaForm } from '@/components';
import { documentId } from '@/domain/fields';
import type { Lesson } from '@/domain/lessons/lesson';
import { showToast } from '@/state/toast';
import { useTeacherChoices } from '../hooks/useChoices';
import { useReach } from '../hooks/useReach';
import { ClashWarning } from './ClashWarning';
import { ReachField } from './ReachField';

const coverSchema = z.object({ teacherId: documentId });

export function CoverDialog({ lesson, onClose }: { lesson: Lesson; onClose: () => void }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'cover' });
  const others = useTeacherChoices().filter(({ value }) => value !== lesson.teacherId);
  const reach = useReach(lesson);
  const form = useSchemaForm(coverSchema, { teacherId: '' }, async (cover) => {
    await reach.save(cover);
    onClose();
    showToast(t('done'));
  });
  const teacherId = form.watch('teacherId');
  return (
    <FormDialog form={form} title={t('action')} submitLabel={t('confirm')} onClose={onClose}>
      <FormSelect
        form={form}
        name="teacherId"
        label={t('label')}
        hint={t('hint')}
        choices={others}
      />
      <ReachField reach={reach} />
      {teacherId !== '' && <ClashWarning plan={reach.planFor({ teacherId })} />}
    </FormDialog>
  );
}
