import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { ButtonGroup, useSchemaForm } from '@/components';
import { Button } from '@/design-system';
import { bookingSchema, scheduleLesson, type Booking } from '@/domain/lessons/contracts';
import type { Repeat } from '@/domain/lessons/series';
import { managesTeam, type Staff } from '@/domain/organisation/staff';
import { instantAt, MINUTE_MS, wallClockOf } from '@/domain/time';
import type { ScreenProps } from '@/navigation';
import { useServices } from '@/services/context';
import { finishSending } from '@/services/finishSending';
import { i18n } from '@/services/i18n';
import { useDateFormats, useStaff } from '@/state/session';
import { showToast } from '@/state/toast';
import { draftStarts, fitsNotebook, type BookingDraft } from '../bookingForm';
import { BoardFields } from '../components/BoardFields';
import { BookingScreen, FieldCard } from '../components/BookingScreen';
import { HowFields } from '../components/HowFields';
import { RepeatFields } from '../components/RepeatFields';
import { WhenFields } from '../components/WhenFields';
import { WhoFields } from '../components/WhoFields';

type Props = ScreenProps<'ScheduleLesson'>;

const HALF_HOUR_MS = 30 * MINUTE_MS;

const useLastTerm = create<{ term: Repeat | null }>(() => ({ term: null }));

function firstDraft(staff: Staff, timezone: string, asked: Props['route']['params']): BookingDraft {
  const soon = wallClockOf(new Date(Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS), timezone);
  return {
    id: randomUUID(),
    practiceId: staff.practice.id,
    teacherId: (managesTeam(staff) && asked?.teacherId) || staff.member.id,
    kind: 'lesson',
    title: i18n.t('lessons:kind.lesson'),
    studentIds: asked?.studentId ? [asked.studentId] : [],
    date: asked?.date ?? soon.date,
    time: asked?.time ?? soon.time,
    timezone,
    plannedMinutes: '60',
    templateId: asked?.templateId ?? null,
    packageId: null,
    withCall: true,
    inNotebook: false,
    repeat: null,
  };
}

/** The next student's lesson begins as this one ends. A rate or a template is never carried over. */
function draftAfter(booked: Booking): BookingDraft {
  const end = instantAt(booked, booked.timezone).getTime() + booked.plannedMinutes * MINUTE_MS;
  return {
    ...booked,
    ...wallClockOf(new Date(end), booked.timezone),
    id: randomUUID(),
    plannedMinutes: String(booked.plannedMinutes),
    studentIds: [],
    templateId: null,
    packageId: null,
  };
}

interface ScheduleFormProps {
  draft: BookingDraft;
  onBooked: (booking: Booking, wantsAnother: boolean) => void;
}

function ScheduleForm({ draft, onBooked }: ScheduleFormProps) {
  const { t } = useTranslation('lessons', { keyPrefix: 'form' });
  const services = useServices();
  const lastTerm = useLastTerm(({ term }) => term);
  const wantsAnother = useRef(false);

  const form = useSchemaForm(bookingSchema, draft, async (booking) => {
    if (booking.templateId) await finishSending(services, booking.templateId);
    const inNotebook = booking.inNotebook && fitsNotebook(booking);
    const { lessonIds } = await services.server.call(scheduleLesson, { ...booking, inNotebook });
    if (booking.repeat) useLastTerm.setState({ term: booking.repeat });
    showToast(t('scheduled', { count: lessonIds.length, title: booking.title }));
    onBooked(booking, wantsAnother.current);
  });

  async function submitAndCarryOn() {
    wantsAnother.current = true;
    await form.submit();
    wantsAnother.current = false;
  }

  const typed = form.watch();
  const plannedMinutes = Number(typed.plannedMinutes);
  return (
    <BookingScreen
      title={t('scheduleTitle')}
      form={form}
      plan={{
        ...typed,
        plannedMinutes,
        starts: draftStarts(typed),
        isOwn: ({ id }) => id.startsWith(draft.id),
      }}
      buttons={
        <ButtonGroup>
          <Button
            variant="quiet"
            label={t('submitAndNext')}
            disabled={form.busy}
            onPress={submitAndCarryOn}
          />
          <Button label={t('submit')} busy={form.busy} onPress={form.submit} />
        </ButtonGroup>
      }
    >
      <FieldCard>
        <WhoFields form={form} />
      </FieldCard>
      <FieldCard>
        <WhenFields form={form} />
        <RepeatFields form={form} lastTerm={lastTerm} />
      </FieldCard>
      <FieldCard>
        <BoardFields form={form} />
        <HowFields form={form} />
      </FieldCard>
    </BookingScreen>
  );
}

export default function ScheduleLessonScreen({ navigation, route }: Props) {
  const staff = useStaff();
  const { timeZone } = useDateFormats();
  const [draft, setDraft] = useState(() => firstDraft(staff, timeZone, route.params));
  return (
    <ScheduleForm
      key={draft.id}
      draft={draft}
      onBooked={(booking, wantsAnother) =>
        wantsAnother
          ? setDraft(draftAfter(booking))
          : navigation.replace('Lesson', { lessonId: booking.id })
      }
    />
  );
}
