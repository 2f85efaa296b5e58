import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  ProgressBar,
  radius,
  Row,
  space,
  Stack,
  Text,
  themedStyles,
  useTheme,
} from '@/design-system';

interface TransferBannerProps {
  message: string;
  /** Left out while it is not known how long the work will take. */
  fraction?: number;
  /** Left out once it is too late. */
  onCancel?: () => void;
}

export function TransferBanner({ message, fraction, onCancel }: TransferBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.banner}>
      {fraction === undefined && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Stack gap="xs" style={styles.status}>
        <Text variant="label" numberOfLines={2} role="status" aria-live="polite">
          {message}
        </Text>
        {fraction !== undefined && <ProgressBar label={message} fraction={fraction} />}
      </Stack>
      <Button variant="quiet" label={t('cancel')} disabled={!onCancel} onPress={onCancel} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  status: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
}));
