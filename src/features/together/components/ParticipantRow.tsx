import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Avatar, Button, ListRow, Row } from '@/design-system';
import { isPupil, type Member } from '@/domain/sharing/member';
import { dotted } from '@/services/i18n/dotted';
import type { OpenBoard } from '@/services/sync';
import type { Following } from '../hooks/useFollowing';
import { PupilMenu } from './PupilMenu';

interface ParticipantRowProps extends Following {
  board: OpenBoard;
  member: Member;
  here: boolean;
  teaching: boolean;
}

export function ParticipantRow(props: ParticipantRowProps) {
  const { board, member, here, teaching, leaderId, follow } = props;
  const { uid, name, role, scope } = member;
  const { t } = useTranslation('together');
  const followsMe = useStore(board.presence.others, (others) =>
    others.some((other) => other.uid === uid && other.following === board.authorId),
  );
  const isMe = uid === board.authorId;
  const isLeader = uid === leaderId;
  const facts = [
    isMe && t('you'),
    t(`roles.${role}`),
    role !== 'teacher' && t(`scopes.${scope}`),
    followsMe && t('followsYou'),
  ];

  return (
    <ListRow
      title={name}
      subtitle={dotted(...facts)}
      leading={<Avatar name={name} tone={here ? 'positive' : 'neutral'} />}
      action={
        <Row gap="xs">
          {here && !isMe && (
            <Button
              variant="quiet"
              label={t(isLeader ? 'stop' : 'follow')}
              aria-label={isLeader ? t('stopFollowing') : t('followNamed', { name })}
              onPress={() => follow(isLeader ? null : uid)}
            />
          )}
          {teaching && isPupil(member) && <PupilMenu member={member} />}
        </Row>
      }
    />
  );
}
