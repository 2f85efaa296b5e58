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
  const [first] = cutOff;
  if (!first) return null;
  return (
    <Banner tone="danger" message={t('noRoute', { name: nameOf(first), count: cutOff.length })} />
  );
}
