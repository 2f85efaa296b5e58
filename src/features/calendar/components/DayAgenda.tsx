import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton, Section } from '@/design-system';
import { LessonList, NoLessons } from '@/features/lessons';
import { useMayScheduleFor } from '../hooks/useMayScheduleFor';
import { longDayOf } from '../labels';
import type { ViewProps } from '../view';

export function DayAgenda({ period: { date }, days, teacherId }: ViewProps) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const mayScheduleFor = useMayScheduleFor();
  const lessons = days.on(date).map(({ lesson }) => lesson);
  const day = longDayOf(date);
  const offer = mayScheduleFor(teacherId) && { date, teacherId };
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
