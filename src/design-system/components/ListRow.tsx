import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import type { ColorName } from '../tokens/colors';
import { size, space } from '../tokens/metrics';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown inside the tappable area; a tappable row without it gets a chevron. */
  trailing?: ReactNode;
  /** A control of its own beside the row, since buttons must not nest. */
  action?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, leading, trailing, action, ...touch } = props;
  const content = (
    <>
      {leading}
      <Row wrap grow justify="flex-end" style={styles.body}>
        <Stack gap="none" style={styles.words}>
          <Text variant="strong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
    </>
  );
  return (
    <Row gap="xs">
      {touch.onPress ? (
        <Touchable style={styles.row} {...touch}>
          {content}
          {trailing === undefined && !action && (
            <Icon glyph={ChevronRight} color="muted" size={size.smallIcon} />
          )}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + space.md,
    paddingVertical: space.md,
  },
  body: { columnGap: space.md, rowGap: space.xs },
  // With less room than this, as in large text, what trails the words goes below them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
