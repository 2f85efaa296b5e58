import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Tag from 'lucide-react-native/icons/tag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, MenuButton, type MenuItem } from '@/components';
import { Avatar, Badge, Button, ListRow, useWideWindow } from '@/design-system';
import type { TeamMember } from '@/domain/organisation/practice';
import { managesTeam } from '@/domain/organisation/staff';
import { DefaultPackageSelect, usePackages } from '@/features/billing';
import { dotted } from '@/services/i18n/dotted';
import { useStaff } from '@/state/session';
import { useTeamActions } from '../hooks/useTeamActions';

export function MemberRow({ member }: { member: TeamMember }) {
  const { t } = useTranslation(['organisation', 'common']);
  const staff = useStaff();
  const wide = useWideWindow();
  const { setRole, remove, leave } = useTeamActions();
  const isMe = member.id === staff.member.id;
  const isAdmin = member.role === 'admin';
  const name = member.displayName;
  const rate = usePackages().data?.find(({ id }) => id === member.defaultPackageId);
  const [settingRate, setSettingRate] = useState(false);
  const closeRate = () => setSettingRate(false);

  const setRate = { label: t('team.setRate'), icon: Tag, onPress: () => setSettingRate(true) };
  const changeRole: MenuItem = isAdmin
    ? { label: t('team.makeTeacher'), icon: ShieldOff, onPress: () => setRole(member, 'teacher') }
    : { label: t('team.makeAdmin'), icon: ShieldCheck, onPress: () => setRole(member, 'admin') };
  const depart: MenuItem = isMe
    ? { label: t('membership.leave'), icon: LogOut, onPress: leave }
    : { label: t('team.remove'), icon: UserMinus, onPress: () => remove(member) };

  return (
    <>
      <ListRow
        title={isMe ? t('team.you', { name }) : name}
        subtitle={dotted(isAdmin && !wide && t('team.admin'), member.email, rate?.name)}
        leading={<Avatar name={name} />}
        trailing={isAdmin && wide && <Badge tone="positive" label={t('team.admin')} />}
        action={
          managesTeam(staff) && (
            <MenuButton
              title={name}
              items={[setRate, changeRole, { ...depart, destructive: true }]}
            />
          )
        }
      />
      {settingRate && (
        <Dialog
          title={name}
          onClose={closeRate}
          footer={<Button label={t('common:done')} onPress={closeRate} />}
        >
          <DefaultPackageSelect member={member} />
        </Dialog>
      )}
    </>
  );
}
