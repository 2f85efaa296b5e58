import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { startLesson } from '@/domain/billing/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { HOUR_MS } from '@/domain/time';
import { useServerCall } from '@/services/api/hooks';
import { confirm } from '@/state/confirm';
import { useDateFormats } from '@/state/session';
import { showError } from '@/state/toast';

/** Starting uses a booking up for good, and from this far ahead it is more likely a slip. */
const TOO_EARLY_MS = 12 * HOUR_MS;

/** Starts a lesson's clock on the server, then opens its board. */
export function useStartLesson() {
  const { t } = useTranslation('lessons', { keyPrefix: 'early' });
  const navigation = useNavigation();
  const formats = useDateFormats();
  const starting = useServerCall(startLesson);

  async function start({ id: lessonId, title, startAt }: Lesson) {
    const question = {
      title: t('title', { title }),
      message: t('message', { day: formats.longDay(startAt), time: formats.time(startAt) }),
      confirmLabel: t('confirm'),
      cancelLabel: t('wait'),
    };
    if (startAt.getTime() - Date.now() > TOO_EARLY_MS && !(await confirm(question))) return;
    try {
      const { boardId } = await starting.mutateAsync({ lessonId });
      navigation.navigate('Board', { boardId, lessonId });
    } catch (error) {
      showError(error);
    }
  }

  return { start, busy: starting.isPending };
}
