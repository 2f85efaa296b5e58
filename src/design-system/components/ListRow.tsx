import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text, TextScaleLimit } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useCell } from '../theme/room';
import type { ColorName } from '../tokens/colors';
import { size, space } from '../tokens/metrics';
import { largeText } from '../tokens/typography';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Cuts short a subtitle of names, which the screen that the row opens gives in full. */
  brief?: boolean;
  leading?: ReactNode;
  /** Shown inside the tappable area; a tappable row without it gets a chevron. */
  trailing?: ReactNode;
  /** A control of its own beside the row, since buttons must not nest. */
  action?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, brief, leading, trailing, action, ...touch } = props;
  // With less room than this, what trails the words goes below them, and so does the action.
  const cell = useCell(120);
  const content = (
    <>
      <TextScaleLimit value={largeText.pinned}>{leading}</TextScaleLimit>
      <Row wrap grow justify="flex-end" style={styles.body}>
        <Stack gap="none" style={cell}>
          <Text variant="strong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={brief ? 2 : undefined}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
    </>
  );
  return (
    <Row wrap gap="none" justify="flex-end" style={styles.frame}>
      {touch.onPress ? (
        <Touchable style={[styles.row, cell]} {...touch}>
          {content}
          {trailing === undefined && !action && (
            <Icon glyph={ChevronRight} color="muted" size={size.smallIcon} />
          )}
        </Touchable>
      ) : (
        <View style={[styles.row, cell]}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { columnGap: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + space.md,
    paddingVertical: space.md,
  },
  action: { maxWidth: '100%', paddingVertical: space.xs },
  body: { columnGap: space.md, rowGap: space.xs },
});
