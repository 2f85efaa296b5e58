import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '../tokens/colors';

const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A chalk C that is also a clock. assets/icon.svg is the same drawing. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={fixedColors.chalkboard} />
        <Path d="M71 30A28 28 0 1 0 71 70" stroke={fixedColors.chalk} strokeWidth={9} {...line} />
        <Path d="M51 36V51L64 56" stroke={fixedColors.amber} strokeWidth={7} {...line} />
      </Svg>
    </View>
  );
}
