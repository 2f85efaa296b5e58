import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '@/design-system';
import { heightOf, widthOf, type Box } from '@/domain/board';
import type { PageElement } from '@/domain/documents/pages';
import { picturesOfPage } from '@/domain/documents/sharpness';
import type { PictureProps } from '@/features/editor';
import { useServices } from '@/services/context';
import { screenPicture, type PictureRequest } from '@/services/documents';
import type { MediaPlace } from '@/services/media';
import { useStoredPicture } from '../hooks/useStoredPicture';
import { Bitmap } from './Bitmap';
import { PicturePlaceholder } from './PicturePlaceholder';

const RANK = { inView: 0, detail: 1, nearby: 2 };

interface Layer {
  key: string;
  uri: string;
  part: Box | undefined;
}

function useLayer(
  place: MediaPlace,
  assetId: string,
  request: PictureRequest | null,
  rank: number,
) {
  const { media } = useServices();
  const key = JSON.stringify(request);
  return useStoredPicture<Layer>({ assetId, place }, request && key, async (isWanted) => {
    const rankNow = () => (isWanted() ? rank : null);
    const uri = request && (await screenPicture({ media, place }, request, rankNow));
    return uri ? { key, uri, part: request.part } : null;
  });
}

const percent = (fraction: number) => `${fraction * 100}%` as const;

const frameOf = (part: Box) => ({
  left: percent(part.minX),
  top: percent(part.minY),
  width: percent(widthOf(part)),
  height: percent(heightOf(part)),
});

/** The picture before stays beneath until its successor has been decoded. */
function SteadyImage({ layer }: { layer: Layer }) {
  const [loaded, setLoaded] = useState(layer);
  return (loaded.key === layer.key ? [layer] : [loaded, layer]).map((one) => (
    <View
      key={one.key}
      style={one.part ? [styles.part, frameOf(one.part)] : StyleSheet.absoluteFill}
    >
      <Bitmap uri={one.uri} onLoad={one.key === loaded.key ? undefined : () => setLoaded(one)} />
    </View>
  ));
}

export function BoardPage(props: PictureProps & { element: PageElement; place: MediaPlace }) {
  const { element, scale, visible, place } = props;
  const { t } = useTranslation('documents');
  const { assetId, page } = element.data;
  const wanted = picturesOfPage(element, scale, visible);
  const whole = useLayer(place, assetId, wanted.whole, visible ? RANK.inView : RANK.nearby);
  const detail = useLayer(place, assetId, wanted.detail, RANK.detail);
  if (!whole.result) return <PicturePlaceholder name={t('page', { page })} error={whole.error} />;
  return (
    <View accessible role="img" aria-label={t('page', { page })} style={styles.page}>
      <SteadyImage layer={whole.result} />
      {wanted.detail && detail.result && <SteadyImage layer={detail.result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...StyleSheet.absoluteFill,
    backgroundColor: fixedColors.paper,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: fixedColors.paperRule,
  },
  part: { position: 'absolute' },
});
