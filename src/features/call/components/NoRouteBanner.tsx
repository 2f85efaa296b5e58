import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { Banner } from '@/design-system';
import { useNames } from '../hooks/useMembers';
import type { CallProps } from './callProps';

export function NoRouteBanner({ board, session }: CallProps) {
  const { t } = useTranslation('call');
  const nameOf = useNames(board);
  const cutOff = useStore(
    session.company,
    useShallow(({ peers }) => peers.filter(({ link }) => link === 'noRoute').map(({ uid }) => uid)),
  );
  if (cutOff.length === 0) return null;
  return <Banner tone="danger" message={t('noRoute', { names: cutOff.map(nameOf).join(', ') })} />;
}
