import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, radius, space, Stack, Text, themedStyles } from '@/design-system';

export function DropHint() {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" style={styles.target}>
      <Icon glyph={FileDown} color="primary" size={space.huge} />
      <Text variant="heading" color="primary" align="center">
        {t('drop')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    ...StyleSheet.absoluteFill,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    opacity: 0.92,
    pointerEvents: 'none',
  },
}));
