import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useLatestResult } from '@/components/useLatestResult';
import { Icon, radius, Row, space, Text, themedStyles, Touchable } from '@/design-system';
import type { PagePreview } from '@/services/documents';

export interface PageThumbnailProps {
  page: number;
  role: 'checkbox' | 'radio';
  marked: boolean;
  preview: PagePreview;
  onPress(page: number): void;
}

export function PageThumbnail({ page, role, marked, preview, onPress }: PageThumbnailProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { result: uri } = useLatestResult(String(page), (isWanted) => preview(page, isWanted));
  return (
    <Touchable
      role={role}
      aria-label={t('page', { page })}
      aria-checked={marked}
      onPress={() => onPress(page)}
      style={[styles.thumbnail, marked && styles.marked]}
    >
      <View aria-hidden style={styles.picture}>
        {uri && <Image source={{ uri }} resizeMode="contain" style={styles.picture} />}
      </View>
      <Row gap="xs" justify="center">
        {marked && <Icon glyph={Check} color="primary" size={space.lg} />}
        <Text variant="label" color={marked ? 'primary' : 'muted'}>
          {page}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    gap: space.xs,
    padding: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  marked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  picture: { width: '100%', aspectRatio: 3 / 4 },
}));
