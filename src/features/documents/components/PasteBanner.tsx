import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sum } from '@/domain/numbers';
import { pastes } from '@/services/documents/carryFiles';
import { TransferBanner } from './TransferBanner';

function cancelPastesOn(placeId: string) {
  for (const { to, cancel } of pastes.getState()) if (to.id === placeId) cancel();
}

/** Shows while the files behind pasted pages and images come over from another board. */
export function PasteBanner({ placeId }: { placeId: string }) {
  const { t } = useTranslation('documents');
  const coming = useStore(pastes).filter(({ to }) => to.id === placeId);
  // Nothing can be added to a board that has been left.
  useEffect(() => () => cancelPastesOn(placeId), [placeId]);
  if (coming.length === 0) return null;
  return (
    <TransferBanner
      message={t('pasting')}
      fraction={sum(coming.map(({ progress }) => progress)) / coming.length}
      onCancel={() => cancelPastesOn(placeId)}
    />
  );
}
