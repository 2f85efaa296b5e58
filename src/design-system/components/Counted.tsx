import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { themedStyles } from '../theme/themedStyles';
import { radius, space } from '../tokens/metrics';

/** Puts a number, unless it is zero, on the corner of an icon button. */
export function Counted({ count = 0, children }: PropsWithChildren<{ count?: number }>) {
  const styles = useStyles();
  return (
    <View>
      {children}
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tiny" color="onAccent" align="center">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
