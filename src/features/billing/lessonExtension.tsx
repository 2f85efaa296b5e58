import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, useWideWindow } from '@/design-system';
import { mayChange } from '@/domain/organisation/staff';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { useOptionalStaff } from '@/state/session';
import { EndLessonDialog } from './components/EndLessonDialog';
import { useBoardLesson } from './hooks/useBoardLesson';
import { useStartLesson } from './hooks/useStartLesson';

function useParts({ board, lessonId }: ExtensionProps): BoardParts {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const staff = useOptionalStaff();
  const wide = useWideWindow();
  const { start } = useStartLesson();
  const { lesson, justEnded, dismiss } = useBoardLesson(board, lessonId);
  const [ending, setEnding] = useState(false);
  const own = lesson && staff && mayChange(staff, [lesson.teacherId]) ? lesson : null;

  return {
    topBar: own?.state === 'live' && (
      <Button
        variant="accent"
        label={t(wide ? `end.${own.kind}` : 'end.short')}
        aria-label={t(`end.${own.kind}`)}
        onPress={() => setEnding(true)}
      />
    ),
    menu: [
      own?.state === 'scheduled' && {
        label: t(`start.${own.kind}`),
        icon: Play,
        onPress: () => start(own),
      },
    ],
    banner: justEnded && (
      <Banner tone="positive" icon={CircleCheck} message={t(`end.banner.${own?.kind ?? 'others'}`)}>
        {own && own.studentIds.length > 0 && (
          <Button
            variant="quiet"
            label={t('end.seeRecord')}
            onPress={() => navigation.navigate('Lesson', { lessonId: own.id }, { pop: true })}
          />
        )}
        <IconButton icon={X} label={t('common:close')} onPress={dismiss} />
      </Banner>
    ),
    overlay: ending && own && <EndLessonDialog lesson={own} onClose={() => setEnding(false)} />,
  };
}

export const lessonExtension: BoardExtension = { useParts };
