import { useNavigation } from '@react-navigation/native';
import { startLesson } from '@/domain/billing/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { useServerCall } from '@/services/api/hooks';
import { showError } from '@/state/toast';

/** Starts a lesson's clock on the server, then opens its board. */
export function useStartLesson() {
  const navigation = useNavigation();
  const starting = useServerCall(startLesson);

  async function start({ id: lessonId }: Pick<Lesson, 'id'>) {
    try {
      const { boardId } = await starting.mutateAsync({ lessonId });
      navigation.navigate('Board', { boardId, lessonId });
    } catch (error) {
      showError(error);
    }
  }

  return { start, busy: starting.isPending };
}
