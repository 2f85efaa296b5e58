import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Square from 'lucide-react-native/icons/square';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonGroup } from '@/components';
import { useNow } from '@/components/useNow';
import { Button, type ButtonProps } from '@/design-system';
import { isMissed, type Lesson } from '@/domain/lessons/lesson';
import { managesTeam } from '@/domain/organisation/staff';
import { EndLessonDialog } from '@/features/billing';
import { InviteDialog } from '@/features/sharing';
import { useStaff } from '@/state/session';
import { CancelDialog } from './CancelDialog';
import { CoverDialog } from './CoverDialog';

type Opened = 'invite' | 'end' | 'cover' | 'cancel';

/** All that its teacher can do to a lesson besides starting it. */
export function LessonActions({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const staff = useStaff();
  const missed = isMissed(lesson, useNow());
  const [opened, setOpened] = useState<Opened | null>(null);
  const open = (dialog: Opened) => () => setOpened(dialog);
  const onClose = () => setOpened(null);
  const [scheduled, live] = [lesson.state === 'scheduled', lesson.state === 'live'];

  const actions: (ButtonProps | false)[] = [
    missed && { icon: ClipboardCheck, label: t('detail.log'), onPress: open('end') },
    live && { icon: Square, label: t('detail.end'), onPress: open('end') },
    (scheduled || live) && { icon: Ticket, label: t('detail.inviteCode'), onPress: open('invite') },
    scheduled && {
      icon: CalendarClock,
      label: t('form.editTitle'),
      onPress: () => navigation.navigate('EditLesson', { lessonId: lesson.id }),
    },
    scheduled &&
      managesTeam(staff) && {
        icon: UserRoundCheck,
        label: t('cover.action'),
        onPress: open('cover'),
      },
    scheduled && {
      icon: CalendarX,
      label: t(`detail.cancel.${lesson.kind}`),
      variant: 'quietDanger',
      onPress: open('cancel'),
    },
  ];

  return (
    <>
      {(scheduled || live) && (
        <ButtonGroup>
          {actions.map(
            (action) => action && <Button key={action.label} variant="secondary" {...action} />,
          )}
        </ButtonGroup>
      )}
      {opened === 'invite' && (
        <InviteDialog boardId={lesson.boardId} lessonId={lesson.id} onClose={onClose} />
      )}
      {opened === 'end' && <EndLessonDialog lesson={lesson} onClose={onClose} />}
      {opened === 'cover' && <CoverDialog lesson={lesson} onClose={onClose} />}
      {opened === 'cancel' && <CancelDialog lesson={lesson} onClose={onClose} />}
    </>
  );
}
