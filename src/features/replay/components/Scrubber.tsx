import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { size, useTheme } from '@/design-system';
import type { ScrubberProps } from './Scrubber.types';

export function Scrubber({ label, valueText, position, total, onSeek }: ScrubberProps) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: size.target } });
