import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded } from '@/components';
import { RecentBoards } from '@/features/boards';
import { Homework } from '@/features/wrapUp';
import { useAgenda } from '../hooks/useAgenda';
import { AgendaSections } from './AgendaSections';
import { HomeColumns } from './HomeColumns';
import { NextLesson } from './NextLesson';

export function StudentHome() {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const navigation = useNavigation();
  return (
    <HomeColumns
      aside={
        <>
          <Homework />
          <RecentBoards />
        </>
      }
    >
      <Loaded query={useAgenda()}>
        {(agenda) =>
          agenda.next || agenda.today.length > 0 ? (
            <>
              {agenda.next && <NextLesson lesson={agenda.next} />}
              <AgendaSections agenda={agenda} />
            </>
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('noLessons')}
              message={t('noLessonsHint')}
              action={{ label: t('joinWithCode'), onPress: () => navigation.navigate('Join') }}
            />
          )
        }
      </Loaded>
    </HomeColumns>
  );
}
