import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { endLesson } from '@/domain/billing/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { useWrapUp } from '@/features/wrapUp';
import { useServerCall } from '@/services/api/hooks';
import { confirm } from '@/state/confirm';
import { showToast } from '@/state/toast';
import type { Ending } from './useEnding';

/** Commits exactly what End showed, and then the wrap-up, which can be retried on its own. */
export function useFinish(lesson: Lesson, { span, attendance }: Ending, onDone: () => void) {
  const { t } = useTranslation('billing');
  const wrapUp = useWrapUp(lesson);
  const end = useServerCall(endLesson);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(outcome: 'ended' | 'logged' | 'mistake') {
      const wrapsUp = outcome !== 'mistake';
      if (wrapsUp && !(await wrapUp.validate())) return;
      const { alreadyEnded } =
        end.data ?? (await end.mutateAsync({ lessonId: lesson.id, ...span, attendance, outcome }));
      const mailNews = wrapsUp ? await wrapUp.save() : null;
      const done = t(alreadyEnded ? 'end.alreadyEnded' : 'end.done');
      showToast(mailNews ? `${done} ${mailNews}` : done);
      onDone();
    },
  });

  async function asMistake() {
    const agreed = await confirm({
      title: t('end.mistakeTitle'),
      message: t('end.mistakeMessage'),
      confirmLabel: t('end.submitFree.ended'),
    });
    if (agreed) mutate('mistake');
  }

  return { wrapUp, as: mutate, asMistake, busy: isPending, error, recorded: end.isSuccess };
}
