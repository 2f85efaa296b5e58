import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { allOf, Loaded } from '@/components';
import { useContacts } from '@/components/useContacts';
import { Avatar, ListCard, ListRow } from '@/design-system';
import { runsCentre } from '@/domain/organisation/staff';
import { RecentBoards } from '@/features/boards';
import { Homework } from '@/features/wrapUp';
import { useOpenTab } from '@/navigation';
import { useLiveList } from '@/services/api/hooks';
import { lastTaught, taughtBy } from '@/services/api/lessons.api';
import { useStaff } from '@/state/session';
import { useAgenda } from '../hooks/useAgenda';
import { AgendaSections } from './AgendaSections';
import { FirstLessonGuide } from './FirstLessonGuide';
import { FlaggedLessons } from './FlaggedLessons';
import { HomeColumns } from './HomeColumns';
import { MissedLessons } from './MissedLessons';
import { NextLesson } from './NextLesson';

function TemplatesShortcut() {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const openTab = useOpenTab();
  return (
    <ListCard>
      <ListRow
        title={t('templates')}
        subtitle={t('templatesHint')}
        leading={<Avatar icon={LayoutTemplate} />}
        onPress={() => openTab('Templates')}
      />
    </ListCard>
  );
}

export function TeacherHome() {
  const staff = useStaff();
  const scope = taughtBy(staff.practice.id, staff.member.id);
  const day = allOf({
    agenda: useAgenda(),
    taught: useLiveList(lastTaught(scope)),
    contacts: useContacts(),
  });

  return (
    <HomeColumns
      aside={
        <>
          <Homework />
          <RecentBoards />
          <TemplatesShortcut />
        </>
      }
    >
      <Loaded query={day}>
        {({ agenda, taught }) => {
          // A centre's admin may never teach, so has no first lesson to be led to.
          const isNew = taught.length === 0 && !runsCentre(staff);
          return (
            <>
              {agenda.next && <NextLesson lesson={agenda.next} />}
              {isNew && <FirstLessonGuide scheduled={agenda.next !== undefined} />}
              <FlaggedLessons scope={scope} />
              {(!isNew || agenda.next || agenda.today.length > 0) && (
                <AgendaSections agenda={agenda} />
              )}
              <MissedLessons scope={scope} />
            </>
          );
        }}
      </Loaded>
    </HomeColumns>
  );
}
