import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useContacts } from '@/components/useContacts';
import { useStudents, type NamedStudent } from '@/components/useStudents';
import { Avatar, ListCard, ListRow, Section } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { placeOf } from '@/domain/time';
import { useDateFormats, useOptionalStaff } from '@/state/session';
import { timeElsewhere } from '../wording';

export function Participants({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { timeZone } = useDateFormats();
  const staff = useOptionalStaff();
  const { data: contacts } = useContacts();
  const students = useStudents(lesson.studentIds);
  const named = lesson.studentIds.flatMap((id) => students.get(id) ?? []);
  const classmates = contacts ? lesson.studentIds.length - named.length : 0;

  function captionOf({ timezone }: NamedStudent) {
    const when = timezone && timeElsewhere(lesson.startAt, timeZone, timezone);
    return when ? t('detail.theirTime', { when, place: placeOf(timezone) }) : t('student');
  }

  const openerOf = (contactId: string) =>
    staff && contacts?.some(({ id }) => id === contactId)
      ? () => navigation.navigate('Contact', { contactId })
      : undefined;

  return (
    <Section title={t('detail.participants')}>
      <ListCard>
        <ListRow
          title={lesson.teacherName}
          subtitle={t('teacher')}
          leading={<Avatar name={lesson.teacherName} tone="attention" />}
        />
        {named.map((student) => (
          <ListRow
            key={student.id}
            title={student.name}
            subtitle={captionOf(student)}
            leading={<Avatar name={student.name} />}
            onPress={openerOf(student.id)}
          />
        ))}
        {classmates > 0 && (
          <ListRow
            title={t('detail.classmates', { count: classmates })}
            leading={<Avatar icon={Users} tone="neutral" />}
          />
        )}
      </ListCard>
    </Section>
  );
}
