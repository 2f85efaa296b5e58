import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeaderButton, Loaded, Screen } from '@/components';
import { TeamGate } from '@/components/TeamGate';
import { ListCard, Section } from '@/design-system';
import { managesTeam } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import { InvitationRow } from '../components/InvitationRow';
import { InviteTeacherDialog } from '../components/InviteTeacherDialog';
import { MemberRow } from '../components/MemberRow';
import { useRoster } from '../hooks/useRoster';

export default function TeamScreen() {
  const { t } = useTranslation('organisation');
  const mayInvite = managesTeam(useStaff());
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      title={t('team.title')}
      actions={
        mayInvite && (
          <HeaderButton
            icon={UserPlus}
            label={t('invite.action')}
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      <TeamGate>
        <Roster />
      </TeamGate>
      {inviting && <InviteTeacherDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function Roster() {
  const { t } = useTranslation('organisation');
  return (
    <Loaded query={useRoster()}>
      {({ members, invitations }) => (
        <>
          <Section title={t('team.count', { count: members.length })}>
            <ListCard>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </ListCard>
          </Section>
          {invitations.length > 0 && (
            <Section title={t('invite.pending')}>
              <ListCard>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.email} {...invitation} />
                ))}
              </ListCard>
            </Section>
          )}
          {members.length + invitations.length === 1 && (
            <EmptyState
              icon={UserPlus}
              title={t('team.alone.title')}
              message={t('team.alone.message')}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
