import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Row, space, Stack, Text } from '@/design-system';
import { allPages } from '@/domain/documents/pageChoice';
import { clamp } from '@/domain/numbers';
import { PageThumbnail, type PageThumbnailProps } from './PageThumbnail';

const ROWS = 2;
const SIX_ACROSS_WIDTH = 600;

interface PageGridProps extends Pick<PageThumbnailProps, 'role' | 'preview' | 'onPress'> {
  count: number;
  marked: readonly number[];
}

/** Small pictures of a document's pages, two rows at a time, starting where a page is marked. */
export function PageGrid({ count, marked, ...thumbnail }: PageGridProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'grid' });
  const columns = useWindowDimensions().width >= SIX_ACROSS_WIDTH ? clamp(count, 3, 6) : 3;
  const atOnce = columns * ROWS;
  const [anchor, setAnchor] = useState((marked[0] ?? 1) - 1);
  const skipped = anchor - (anchor % atOnce);
  const shown = allPages(count).slice(skipped, skipped + atOnce);
  return (
    <Stack gap="xs">
      <Row wrap gap="none" style={styles.grid}>
        {shown.map((page) => (
          <View
            key={page}
            style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
          >
            <PageThumbnail page={page} marked={marked.includes(page)} {...thumbnail} />
          </View>
        ))}
      </Row>
      {count > atOnce && (
        <Row justify="center">
          <IconButton
            icon={ChevronLeft}
            label={t('earlier')}
            disabled={skipped === 0}
            onPress={() => setAnchor(skipped - atOnce)}
          />
          <Text variant="label" color="muted" aria-live="polite">
            {t('showing', { first: skipped + 1, last: skipped + shown.length, total: count })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('later')}
            disabled={skipped + atOnce >= count}
            onPress={() => setAnchor(skipped + atOnce)}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { padding: space.xs },
});
