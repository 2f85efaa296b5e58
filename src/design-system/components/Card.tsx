import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Stack, type StackProps } from '../primitives/Stack';
import { themedStyles } from '../theme/themedStyles';
import { radius, shadow, space } from '../tokens/metrics';

/** `floating` is for panels that lie over the board. */
export function Card({ floating, style, ...rest }: StackProps & { floating?: boolean }) {
  const styles = useStyles();
  return <Stack style={[styles.card, floating && styles.floating, style]} {...rest} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children, style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <Card gap="none" style={[styles.list, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    padding: space.lg + space.xs,
    boxShadow: shadow.card,
  },
  floating: { padding: space.xs, boxShadow: shadow.floating },
  list: { paddingVertical: space.xs, paddingHorizontal: space.lg },
  divider: { height: 1, backgroundColor: colors.divider },
}));
