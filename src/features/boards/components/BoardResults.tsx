import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, ShowMore, type Growing, type Loadable } from '@/components';
import { Stack, Text } from '@/design-system';
import { CardGrid } from './CardGrid';

interface BoardResultsProps<Item> {
  list: Loadable<Item[]> & Growing & { offline?: boolean; searching?: boolean };
  /** Shown when there is nothing at all. */
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A grid of cards in each of its states. */
export function BoardResults<Item extends { id: string }>(props: BoardResultsProps<Item>) {
  const { list, empty, children } = props;
  const { t } = useTranslation(['library', 'common']);

  function nothing() {
    if (list.searching) {
      return (
        <EmptyState icon={SearchX} title={t('noMatchesTitle')} message={t('common:noMatches')} />
      );
    }
    if (!list.offline) return empty;
    return (
      <EmptyState
        icon={CloudOff}
        title={t('noneOnDevice.title')}
        message={t('noneOnDevice.message')}
      />
    );
  }

  return (
    <Loaded query={list}>
      {(items) => (
        <Stack gap="lg">
          {items.length === 0 ? nothing() : <CardGrid items={items}>{children}</CardGrid>}
          {list.offline && items.length > 0 && (
            <Text variant="caption" color="muted" align="center">
              {t('onlyOnDevice')}
            </Text>
          )}
          <ShowMore page={list} />
        </Stack>
      )}
    </Loaded>
  );
}
