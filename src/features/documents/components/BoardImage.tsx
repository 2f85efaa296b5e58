import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ElementOf } from '@/domain/board';
import { useServices } from '@/services/context';
import type { MediaPlace } from '@/services/media';
import { useStoredPicture } from '../hooks/useStoredPicture';
import { Bitmap } from './Bitmap';
import { PicturePlaceholder } from './PicturePlaceholder';

export function BoardImage({ element, place }: { element: ElementOf<'image'>; place: MediaPlace }) {
  const { t } = useTranslation('documents');
  const { media } = useServices();
  const { assetId } = element.data;
  const { result: uri, error } = useStoredPicture({ assetId, place }, assetId, () =>
    media.getUrl(assetId, place),
  );
  if (!uri) return <PicturePlaceholder name={t('image')} error={error} />;
  return (
    <View accessible role="img" aria-label={t('image')} style={StyleSheet.absoluteFill}>
      <Bitmap uri={uri} />
    </View>
  );
}
