import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { cancelLessons } from '@/domain/lessons/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';

export function useCancelLessons(onDone: () => void) {
  const { t } = useTranslation('lessons');
  const { server } = useServices();
  const practiceId = useStaff().practice.id;
  return useMutation({
    mutationFn: (lessons: readonly Lesson[]) =>
      server.call(cancelLessons, { practiceId, lessonIds: lessons.map(({ id }) => id) }),
    onSuccess(_, lessons) {
      onDone();
      showToast(t('cancel.done', { count: lessons.length }));
    },
  });
}
