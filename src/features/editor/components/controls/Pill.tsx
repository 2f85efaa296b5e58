import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles } from '@/design-system';
import { layers } from '../canvas/layers';

/** A floating row of controls. Kept apart, it spares blending a window-sized layer over the ink. */
export function Pill({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().pill, layers.apart, style]} {...rest} />;
}

export function PillDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs - 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card + 2,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  divider: {
    width: 1,
    height: space.xl,
    marginHorizontal: space.xs,
    backgroundColor: colors.divider,
  },
}));
