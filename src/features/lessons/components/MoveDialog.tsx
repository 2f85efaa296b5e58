import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog, useSchemaForm } from '@/components';
import { Text } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { useDateFormats } from '@/state/session';
import { useLessonLabels } from '../hooks/useLessonLabels';
import { useReach } from '../hooks/useReach';
import { ClashWarning } from './ClashWarning';
import { ReachField } from './ReachField';

export interface Move {
  lesson: Lesson;
  startAt: Date;
}

const moveSchema = z.object({ startAt: z.date() });

/** A drag is confirmed first, because a move is mailed to the family. */
export function MoveDialog({ lesson, startAt, onClose }: Move & { onClose: () => void }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'move' });
  const { dayAndTime } = useDateFormats();
  const { name } = useLessonLabels([lesson])(lesson);
  const reach = useReach(lesson);
  const form = useSchemaForm(moveSchema, { startAt }, (move) => reach.save(move).then(onClose));
  return (
    <FormDialog
      form={form}
      title={t('title', { name })}
      submitLabel={t('confirm')}
      onClose={onClose}
    >
      <Text>{t('message', { from: dayAndTime(lesson.startAt), to: dayAndTime(startAt) })}</Text>
      <ReachField reach={reach} />
      <ClashWarning plan={reach.planFor({ startAt })} />
    </FormDialog>
  );
}
