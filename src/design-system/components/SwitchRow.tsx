import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { radius, space } from '../tokens/metrics';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it one large target with one label. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
