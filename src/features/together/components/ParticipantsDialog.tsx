import Focus from 'lucide-react-native/icons/focus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { Dialog, Loading } from '@/components';
import { Banner, Button, Heading, Stack } from '@/design-system';
import { isTeacher, type Member } from '@/domain/sharing/member';
import type { OpenBoard } from '@/services/sync';
import type { Following } from '../hooks/useFollowing';
import { ClassScope } from './ClassScope';
import { ParticipantRow } from './ParticipantRow';

interface ParticipantsDialogProps extends Following {
  board: OpenBoard;
  /** Missing for anyone who cannot bring the others to their view. */
  onSummon: (() => void) | undefined;
  onClose: () => void;
}

const teacherThenName = (a: Member, b: Member) =>
  Number(isTeacher(b)) - Number(isTeacher(a)) || a.name.localeCompare(b.name);

export function ParticipantsDialog(props: ParticipantsDialogProps) {
  const { board, leaderId, onSummon, onClose } = props;
  const { t } = useTranslation(['together', 'common']);
  const { role, details, sync } = useStore(board.status);
  const members = useStore(board.members);
  const hereIds = useStore(
    board.presence.others,
    useShallow((others) => [board.authorId, ...others.map(({ uid }) => uid)]),
  );
  const teaching = isTeacher({ role });

  function follow(uid: string | null) {
    props.follow(uid);
    onClose();
  }

  function summon() {
    onClose();
    onSummon?.();
  }

  function group(here: boolean) {
    const rows = members?.filter(({ uid }) => hereIds.includes(uid) === here) ?? [];
    if (rows.length === 0) return null;
    return (
      <Stack gap="none">
        <Heading level={3} variant="label" color="muted">
          {here ? t('here', { count: rows.length }) : t('away')}
        </Heading>
        {rows.sort(teacherThenName).map((member) => (
          <ParticipantRow
            key={member.uid}
            {...{ board, member, here, teaching, leaderId, follow }}
          />
        ))}
      </Stack>
    );
  }

  return (
    <Dialog
      title={t('participants')}
      onClose={onClose}
      footer={onSummon && <Button icon={Focus} label={t('summon')} onPress={summon} />}
    >
      {sync === 'offline' ? <Banner message={t('common:offline')} /> : !members && <Loading />}
      {teaching && details && <ClassScope details={details} />}
      {group(true)}
      {group(false)}
    </Dialog>
  );
}
