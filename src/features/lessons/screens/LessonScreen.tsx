import { useTranslation } from 'react-i18next';
import { Columns, Loaded, Screen } from '@/components';
import { Card } from '@/design-system';
import { LessonBilling } from '@/features/billing';
import { LessonWrapUp } from '@/features/wrapUp';
import type { ScreenProps } from '@/navigation';
import { useLiveDocument } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import { EnterButton } from '../components/EnterButton';
import { LessonActions } from '../components/LessonActions';
import { LessonBoard } from '../components/LessonBoard';
import { LessonFacts } from '../components/LessonFacts';
import { Participants } from '../components/Participants';
import { PracticeNotice } from '../components/PracticeNotice';
import { TeamNotice } from '../components/TeamNotice';
import { useMayRun } from '../hooks/useLessonAccess';

export default function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation('lessons');
  const query = useLiveDocument(lessonById(route.params.lessonId));
  const mayRun = useMayRun();
  const kind = t(`kind.${query.data?.kind ?? 'lesson'}`);
  const title = query.data?.title ?? kind;
  return (
    <Screen title={title} subtitle={title === kind ? undefined : kind} width="wideColumn">
      <Loaded query={query}>
        {(lesson) => (
          <>
            <PracticeNotice lesson={lesson} />
            <TeamNotice lesson={lesson} />
            <Columns
              key={lesson.id}
              summary={
                <Card gap="lg">
                  <LessonFacts lesson={lesson} />
                  <EnterButton lesson={lesson} />
                  {mayRun(lesson) && <LessonActions lesson={lesson} />}
                </Card>
              }
            >
              <LessonBilling lesson={lesson} />
              <LessonWrapUp lesson={lesson} />
              <Participants lesson={lesson} />
              <LessonBoard lesson={lesson} />
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
