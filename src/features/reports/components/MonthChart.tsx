import { useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  Heading,
  largeText,
  radius,
  Row,
  space,
  Text,
  TextScaleLimit,
  themedStyles,
  useScaledWidth,
} from '@/design-system';
import { ledgerDate } from '@/features/billing';

const FEWEST_BARS = 6;
const HEIGHT = 128;
const LABEL_ROOM = 20;
/** About how wide a character of a label is. */
const CHARACTER = 7.5;

export interface Bar {
  month: string;
  value: number;
  text: string;
}

/** A practice younger than the period is not drawn mostly empty. */
function withoutEmptyStart(bars: readonly Bar[]) {
  const first = bars.findIndex(({ value }) => value > 0);
  return bars.slice(Math.max(0, Math.min(first, bars.length - FEWEST_BARS)));
}

/** Each bar shows its value where that fits; elsewhere the scale at the top has to do. */
export function MonthChart(props: { title: string; bars: readonly Bar[] }) {
  const bars = withoutEmptyStart(props.bars);
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const tallest = bars.reduce((best, bar) => (bar.value > best.value ? bar : best));
  const character = useScaledWidth(CHARACTER);
  const room = width / bars.length;
  const showsValues = room >= tallest.text.length * character;
  const labelEvery = Math.ceil((4 * character) / Math.max(1, room));

  return (
    <Card>
      <Heading>{props.title}</Heading>
      <TextScaleLimit value={largeText.pinned}>
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {!showsValues && (
            <View aria-hidden style={styles.scale}>
              <Text variant="tiny" color="muted">
                {tallest.text}
              </Text>
            </View>
          )}
          <Row gap="none" align="flex-start">
            {bars.map(({ month, value, text }, index) => (
              <View
                key={month}
                accessible
                role="img"
                aria-label={`${ledgerDate(month, 'month')}: ${text}`}
                style={styles.column}
              >
                <View style={styles.plot}>
                  {showsValues && value > 0 && <Text variant="tiny">{text}</Text>}
                  <View style={[styles.bar, { height: (HEIGHT * value) / (tallest.value || 1) }]} />
                </View>
                {(bars.length - 1 - index) % labelEvery === 0 && (
                  <Text variant="tiny" color="muted" align="center" style={styles.month}>
                    {ledgerDate(month, 'shortMonth')}
                  </Text>
                )}
              </View>
            ))}
          </Row>
        </View>
      </TextScaleLimit>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  scale: {
    position: 'absolute',
    width: '100%',
    height: LABEL_ROOM,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  plot: {
    width: '100%',
    height: HEIGHT + LABEL_ROOM,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  bar: {
    width: '64%',
    maxWidth: space.huge,
    marginTop: space.xs,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.primary,
  },
  month: { width: space.huge },
}));
