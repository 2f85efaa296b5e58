import { size, useTheme } from '@/design-system';
import type { ScrubberProps } from './Scrubber.types';

export function Scrubber({ label, valueText, position, total, onSeek }: ScrubberProps) {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={total}
      value={position}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: size.target, margin: 0, accentColor: colors.primary }}
    />
  );
}
