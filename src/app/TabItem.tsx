import { View } from 'react-native';
import {
  Icon,
  largeText,
  radius,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
  type Glyph,
} from '@/design-system';

interface TabItemProps {
  label: string;
  icon: Glyph;
  selected: boolean;
  /** In the tab bar, the narrow rail, or the wide rail with its labels beside the icons. */
  place: 'bar' | 'rail' | 'wideRail';
  onPress: () => void;
}

export function TabItem({ label, icon, selected, place, onPress }: TabItemProps) {
  const styles = useStyles();
  const beside = place === 'wideRail';
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.item, styles[place], beside && selected && styles.selected]}
    >
      <View style={!beside && [styles.pill, selected && styles.selected]}>
        <Icon glyph={icon} color={color} />
      </View>
      <Text
        variant={beside ? 'strong' : 'tiny'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={largeText.pinned}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  item: { alignItems: 'center', minHeight: size.target },
  bar: { flex: 1, gap: 2, paddingVertical: space.sm },
  rail: { gap: 2, paddingVertical: space.xs },
  wideRail: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.primaryTint },
}));
