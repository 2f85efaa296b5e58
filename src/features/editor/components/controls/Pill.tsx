import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles } from '@/design-system';

/** A floating row of controls. */
export function Pill({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().pill, style]} {...rest} />;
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
