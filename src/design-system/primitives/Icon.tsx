import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { ColorName } from '../tokens/colors';
import { size as sizes } from '../tokens/metrics';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the control or text beside it carries the label. */
export function Icon({ glyph: Shape, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={2.1} />
    </View>
  );
}
