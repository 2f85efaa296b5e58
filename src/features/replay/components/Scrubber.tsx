import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { size, useTheme } from '@/design-system';
import type { ScrubberProps } from './Scrubber.types';

const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];
const SWIPES_END_TO_END = 10;

export function Scrubber({ label, valueText, position, total, onSeek }: ScrubberProps) {
  const { colors } = useTheme();
  const swipe = Math.ceil(total / SWIPES_END_TO_END);
  return (
    // VoiceOver stops at the library's wrapper, which passes no swipe on to the slider in it.
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={SWIPES}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(position + (nativeEvent.actionName === 'increment' ? swipe : -swipe))
      }
      style={styles.frame}
    >
      <Slider
        // iOS holds a new value to the old maximum.
        key={total}
        importantForAccessibility="no"
        step={1}
        maximumValue={total}
        value={position}
        tapToSeek
        onValueChange={onSeek}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The style goes to a wrapper. Only in a row does Android's thin slider stretch to its height.
  slider: { flexDirection: 'row', height: size.target },
});
