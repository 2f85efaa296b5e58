import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, LoadFailure, Screen, useGoBack, useSchemaForm } from '@/components';
import { Button } from '@/design-system';
import { differences } from '@/domain/differences';
import { AppError } from '@/domain/errors';
import { bookingSchema, type Booking } from '@/domain/lessons/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { instantAt, wallClockOf } from '@/domain/time';
import type { ScreenProps } from '@/navigation';
import { useLiveDocument } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import { useDateFormats } from '@/state/session';
import { showToast } from '@/state/toast';
import { draftStarts } from '../bookingForm';
import { BookingScreen, FieldCard } from '../components/BookingScreen';
import { HowFields } from '../components/HowFields';
import { ReachField } from '../components/ReachField';
import { WhenFields } from '../components/WhenFields';
import { WhoFields } from '../components/WhoFields';
import { useMayRun } from '../hooks/useLessonAccess';
import { useReach } from '../hooks/useReach';

function changesTo(lesson: Lesson, edited: Booking) {
  const { teacherId, kind, title, studentIds, plannedMinutes, packageId, withCall } = edited;
  const startAt = instantAt(edited, edited.timezone);
  return differences(lesson, {
    teacherId,
    kind,
    title,
    studentIds,
    startAt,
    plannedMinutes,
    packageId,
    withCall,
  });
}

function EditForm({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation(['lessons', 'common']);
  const { timeZone } = useDateFormats();
  const goBack = useGoBack();
  const reach = useReach(lesson);
  // Compared with the lesson as it was opened, so that a colleague's change meanwhile is kept.
  const [opened] = useState(lesson);
  const draft = {
    ...opened,
    ...wallClockOf(opened.startAt, timeZone),
    timezone: timeZone,
    plannedMinutes: String(opened.plannedMinutes),
    repeat: null,
  };

  const form = useSchemaForm(bookingSchema, draft, async (edited) => {
    await reach.save(changesTo(opened, edited));
    showToast(t('form.saved'));
    goBack();
  });

  const typed = form.watch();
  const plan = reach.planFor({
    teacherId: typed.teacherId,
    studentIds: typed.studentIds,
    plannedMinutes: Number(typed.plannedMinutes),
    startAt: draftStarts(typed)[0] ?? lesson.startAt,
  });
  const save = <Button label={t('common:save')} busy={form.busy} onPress={form.submit} />;

  return (
    <BookingScreen title={t('form.editTitle')} form={form} plan={plan} buttons={save}>
      <FieldCard>
        <ReachField reach={reach} />
        <WhenFields form={form} />
      </FieldCard>
      <FieldCard>
        <WhoFields form={form} fixedStudent={lesson.inNotebook} />
      </FieldCard>
      <FieldCard>
        <HowFields form={form} />
      </FieldCard>
    </BookingScreen>
  );
}

export default function EditLessonScreen({ route }: ScreenProps<'EditLesson'>) {
  const { t } = useTranslation('lessons');
  const lesson = useLiveDocument(lessonById(route.params.lessonId));
  const mayRun = useMayRun();
  if (lesson.data && mayRun(lesson.data))
    return <EditForm key={lesson.data.id} lesson={lesson.data} />;
  return (
    <Screen title={t('form.editTitle')}>
      <Loaded query={lesson}>
        {() => <LoadFailure error={new AppError('notAllowed')} onRetry={lesson.refetch} />}
      </Loaded>
    </Screen>
  );
}
