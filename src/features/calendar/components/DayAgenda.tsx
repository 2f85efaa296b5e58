import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton, Section } from '@/design-system';
import { mayChange } from '@/domain/organisation/staff';
import { LessonList, NoLessons } from '@/features/lessons';
import { useOptionalStaff } from '@/state/session';
import { longDayOf } from '../labels';
import type { ViewProps } from '../view';

export function DayAgenda({ period: { date }, days, teacherId }: ViewProps) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const staff = useOptionalStaff();
  const lessons = days.on(date).map(({ lesson }) => lesson);
  const day = longDayOf(date);
  const offer = staff && mayChange(staff, [teacherId ?? staff.member.id]) && { date, teacherId };
  return (
    <Section
      title={day}
      action={
        offer && (
          <IconButton
            variant="quiet"
            icon={Plus}
            label={t('scheduleOn', { day })}
            onPress={() => navigation.navigate('ScheduleLesson', offer)}
          />
        )
      }
    >
      {lessons.length > 0 && <LessonList hideDay lessons={lessons} />}
      {lessons.length === 0 && !days.loading && <NoLessons message={t('freeDay')} offer={offer} />}
    </Section>
  );
}
