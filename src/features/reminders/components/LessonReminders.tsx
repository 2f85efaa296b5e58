import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/components/useNow';
import { MOST_REMINDERS, remindersFor } from '@/domain/lessons/reminders';
import {
  attendedBy,
  inState,
  lessonsFrom,
  taughtBy,
  type LessonScope,
} from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { notifier } from '@/services/reminders/notifier';
import { useDateFormats, useSession, type Session } from '@/state/session';
import { showError } from '@/state/toast';
import { useNotificationsAllowed } from '../hooks/useNotificationsAllowed';

/** A teacher is reminded of their lessons in every practice, whichever one they have open. */
function remindedOf(session: Session): LessonScope[] {
  if (session.status !== 'account' || !session.profile.reminders) return [];
  if (session.staff) return session.profile.practiceIds.map((id) => taughtBy(id, session.uid));
  return session.emailVerified ? [attendedBy(session.uid)] : [];
}

/** Keeps the device's reminders equal to the coming lessons of whoever is signed in. */
export function LessonReminders() {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const session = useSession();
  const formats = useDateFormats();
  const { allowed } = useNotificationsAllowed();
  const { from } = useToday();
  const { data: lessons } = useLessons(
    ...(allowed ? remindedOf(session) : []).map((scope) =>
      lessonsFrom(inState(scope, 'scheduled'), from, MOST_REMINDERS),
    ),
  );

  useEffect(() => {
    // Until the lessons are known, as when offline, the reminders that are set stay.
    if (allowed === undefined || !lessons) return;
    const reminders = remindersFor(lessons, new Date()).map(({ lesson, at }) => ({
      at,
      lessonId: lesson.id,
      title: lesson.title,
      body: t('reminders.body', { time: formats.time(lesson.startAt) }),
    }));
    notifier.replaceAll(reminders).catch(showError);
  }, [allowed, lessons, formats, t]);

  const signedIn = session.status === 'account';
  useEffect(() => {
    if (signedIn)
      return notifier.onOpened((lessonId) => navigation.navigate('Lesson', { lessonId }));
  }, [signedIn, navigation]);

  return null;
}
