import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, ListCard, ListRow, useTheme, type Glyph } from '@/design-system';
import { useOwnLink } from '@/features/auth';
import { useServices } from '@/services/context';
import { useDataDownload } from '../hooks/useDataDownload';
import { DeleteAccountDialog } from './DeleteAccountDialog';

interface ActionRowProps {
  action: 'password' | 'download' | 'signOut' | 'delete';
  icon: Glyph;
  busy?: boolean;
  onPress: () => void;
}

function ActionRow({ action, icon, busy, onPress }: ActionRowProps) {
  const { t } = useTranslation('accounts', { keyPrefix: 'settings' });
  const { colors } = useTheme();
  const destructive = action === 'delete';
  return (
    <ListRow
      title={t(action)}
      subtitle={t(`${action}Hint`)}
      titleColor={destructive ? 'danger' : 'text'}
      leading={<Icon glyph={icon} color={destructive ? 'danger' : 'primary'} />}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      disabled={busy}
      onPress={() => onPress()}
    />
  );
}

export function AccountCard() {
  const { auth } = useServices();
  const reset = useOwnLink('reset');
  const download = useDataDownload();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <ListCard>
        <ActionRow action="password" icon={KeyRound} busy={reset.busy} onPress={reset.send} />
        <ActionRow
          action="download"
          icon={Download}
          busy={download.isPending}
          onPress={download.mutate}
        />
        <ActionRow action="signOut" icon={LogOut} onPress={auth.signOut} />
        <ActionRow action="delete" icon={Trash} onPress={() => setDeleting(true)} />
      </ListCard>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
