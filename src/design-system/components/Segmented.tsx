import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { themedStyles } from '../theme/themedStyles';
import { radius, size, space } from '../tokens/metrics';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four short choices, all in view. */
export function Segmented<Value extends string>(props: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.choices.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={[
              styles.segment,
              label.includes(' ') && styles.wrapping,
              chosen && styles.chosen,
            ]}
          >
            <Text
              variant="label"
              color={chosen ? 'onPrimary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    minWidth: 72,
    padding: space.sm,
    borderRadius: radius.pill,
  },
  wrapping: { flexShrink: 1 },
  chosen: { backgroundColor: colors.primary },
}));
