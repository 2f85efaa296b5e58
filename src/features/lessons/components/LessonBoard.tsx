import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard, ListRow, Section } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { useMayRun } from '../hooks/useLessonAccess';

export function LessonBoard({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const { id: lessonId, boardId, inNotebook } = lesson;
  const preparing = useMayRun()(lesson) && lesson.state === 'scheduled';
  return (
    <Section title={t('board')}>
      <ListCard>
        <ListRow
          title={t(inNotebook ? 'openNotebook' : 'openBoard')}
          subtitle={preparing ? t(inNotebook ? 'notebookHint' : 'prepareHint') : undefined}
          leading={<Avatar icon={inNotebook ? NotebookPen : Presentation} />}
          onPress={() => navigation.navigate('Board', { boardId, lessonId })}
        />
      </ListCard>
    </Section>
  );
}
