import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuButton } from '@/components';
import { Badge, Card, radius, size, space, Text, Touchable } from '@/design-system';
import { useDateFormats } from '@/state/session';
import { Thumbnail, type ThumbnailProps } from './Thumbnail';

export interface PreviewCardProps extends ThumbnailProps {
  title: string;
  editedAt: Date;
  badge?: ComponentProps<typeof Badge> | false;
  actions?: ComponentProps<typeof MenuButton>['items'];
  onPress: () => void;
}

/** A project, a board or a template in a grid. */
export function PreviewCard(props: PreviewCardProps) {
  const { title, editedAt, badge, actions = [], onPress, ...thumbnail } = props;
  const { t } = useTranslation('library');
  const { date, time } = useDateFormats();
  const isToday = date(editedAt) === date(new Date());
  const when = isToday ? t('today', { time: time(editedAt) }) : date(editedAt);
  const hasActions = actions.some(Boolean);
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        aria-label={[title, t('edited', { when }), badge && badge.label].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.body}
      >
        <View>
          <Thumbnail {...thumbnail} />
          {badge && (
            <View style={styles.badge}>
              <Badge {...badge} />
            </View>
          )}
        </View>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="muted"
          style={[styles.date, hasActions && styles.besideMenu]}
        >
          {when}
        </Text>
      </Touchable>
      {hasActions && (
        <View style={styles.menu}>
          <MenuButton title={title} items={actions} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.none },
  body: { flexGrow: 1, padding: space.sm, paddingBottom: space.md, borderRadius: radius.card },
  badge: {
    position: 'absolute',
    bottom: space.xs,
    left: space.xs,
    right: space.xs,
    alignItems: 'flex-end',
  },
  title: { flexGrow: 1, paddingHorizontal: space.sm, paddingTop: space.sm },
  date: { paddingHorizontal: space.sm },
  besideMenu: { paddingRight: size.target - space.lg },
  menu: { position: 'absolute', right: 0, bottom: 0 },
});
