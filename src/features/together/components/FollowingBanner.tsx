import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Button } from '@/design-system';
import type { OpenBoard } from '@/services/sync';
import type { Following } from '../hooks/useFollowing';

export function FollowingBanner({ board, leaderId, follow }: Following & { board: OpenBoard }) {
  const { t } = useTranslation('together');
  const name = useStore(
    board.presence.others,
    (others) => others.find(({ uid }) => uid === leaderId)?.name,
  );
  if (!name) return null;
  return (
    <Banner tone="positive" icon={Eye} message={t('following', { name })}>
      <Button
        variant="quiet"
        label={t('stop')}
        aria-label={t('stopFollowing')}
        onPress={() => follow(null)}
      />
    </Banner>
  );
}
