import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components';
import { StudentLessons } from '@/features/lessons';
import type { ScreenProps } from '@/navigation';
import { useChild } from '../hooks/useFamily';

export default function ChildScreen({ route }: ScreenProps<'Child'>) {
  const { t } = useTranslation('people', { keyPrefix: 'family' });
  const query = useChild(route.params.studentId);
  const tutor = query.data?.practiceName;
  return (
    <Screen title={query.data?.name ?? t('title')} subtitle={tutor && t('with', { tutor })}>
      <Loaded query={query}>{(child) => <StudentLessons student={child} />}</Loaded>
    </Screen>
  );
}
