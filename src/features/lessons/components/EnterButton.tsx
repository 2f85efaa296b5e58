import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { useStartLesson } from '@/features/billing';
import { useAccount } from '@/state/session';
import { useMayRun } from '../hooks/useLessonAccess';

/** The one tap that takes the viewer into a lesson: Start, Rejoin or Join. */
export function EnterButton({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { uid, profile } = useAccount();
  const mayRun = useMayRun()(lesson);
  const { start, busy } = useStartLesson();
  const { id: lessonId, boardId, state } = lesson;

  if (mayRun && state === 'scheduled') {
    return <Button icon={Play} label={t('start')} busy={busy} onPress={() => start(lesson)} />;
  }
  const attends =
    lesson.viewerIds.includes(uid) && (profile.role !== 'parent' || lesson.kind === 'meeting');
  if (!(mayRun || attends) || state === 'completed' || state === 'cancelled') return null;
  return (
    <Button
      icon={LogIn}
      label={t(lesson.teacherId === uid ? 'rejoin' : 'join')}
      onPress={() => navigation.navigate('Board', { boardId, lessonId })}
    />
  );
}
