import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components';
import { Avatar, ListRow } from '@/design-system';
import { managesTeam } from '@/domain/organisation/staff';
import { useDateFormats, useStaff } from '@/state/session';
import { useTeamActions } from '../hooks/useTeamActions';

export function InvitationRow({ email, expiresAt }: { email: string; expiresAt: Date }) {
  const { t } = useTranslation('organisation');
  const dates = useDateFormats();
  const mayChange = managesTeam(useStaff());
  const { resend, withdraw } = useTeamActions();
  const items = [
    { label: t('invite.resend'), icon: Send, onPress: () => resend(email) },
    { label: t('invite.withdraw'), icon: MailX, destructive: true, onPress: () => withdraw(email) },
  ];
  return (
    <ListRow
      title={email}
      subtitle={
        expiresAt > new Date()
          ? t('invite.expires', { date: dates.date(expiresAt) })
          : t('invite.expired')
      }
      leading={<Avatar icon={Mail} tone="neutral" />}
      action={mayChange && <MenuButton title={email} items={items} />}
    />
  );
}
