import { useTranslation } from 'react-i18next';
import { Dialog, ErrorBanner } from '@/components';
import { Button, Text } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { useCancelLessons } from '../hooks/useCancelLessons';
import { useReach } from '../hooks/useReach';
import { ReachField } from './ReachField';

export function CancelDialog({ lesson, onClose }: { lesson: Lesson; onClose: () => void }) {
  const { t } = useTranslation('lessons');
  const reach = useReach(lesson);
  const cancel = useCancelLessons(onClose);
  const lessons = reach.lessons ?? [];
  const label =
    lessons.length > 1
      ? t('cancel.confirmMany', { count: lessons.length })
      : t(`detail.cancel.${lesson.kind}`);

  return (
    <Dialog
      title={t('cancel.title', { title: lesson.title })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={cancel.error ?? reach.error} />
          <Button
            variant="danger"
            label={label}
            busy={cancel.isPending}
            disabled={!reach.lessons}
            onPress={() => cancel.mutate(lessons)}
          />
          <Button variant="quiet" label={t('cancel.keep')} onPress={onClose} />
        </>
      }
    >
      <Text>{t('cancel.message')}</Text>
      <ReachField reach={reach} />
    </Dialog>
  );
}
