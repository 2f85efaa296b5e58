import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { fixedColors, typography } from '@/design-system';
import type { PictureElement } from '@/domain/board';
import { hasCode } from '@/domain/errors';

const DRAWN_WIDTH = 400;

function stateOf(error: unknown) {
  if (!error) return 'loading';
  if (hasCode(error, 'mediaMissing')) return 'onItsWay';
  return hasCode(error, 'offline', 'timedOut') ? 'offline' : 'failed';
}

/** Holds a picture's place, and says why it is not there. The words scale with the board. */
export function PicturePlaceholder({
  element,
  error,
}: {
  element: PictureElement;
  error: unknown;
}) {
  const { t } = useTranslation('documents');
  const name = element.kind === 'pdfPage' ? t('page', { page: element.data.page }) : t('image');
  const state = t(`placeholder.${stateOf(error)}`);
  const height = (DRAWN_WIDTH * element.data.h) / element.data.w;
  // Near the top, since that is the part of a tall page that is first in view.
  const y = Math.min(height / 2, DRAWN_WIDTH / 3);
  const centred = {
    x: DRAWN_WIDTH / 2,
    textAnchor: 'middle',
    fill: fixedColors.chalkboard,
  } as const;
  return (
    <View accessible role="img" aria-label={`${name}: ${state}`} style={styles.placeholder}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWN_WIDTH} ${height}`}>
        <Text {...centred} y={y - 4} fontSize={18} fontFamily={typography.heading.fontFamily}>
          {name}
        </Text>
        <Text {...centred} y={y + 18} fontSize={13} fontFamily={typography.body.fontFamily}>
          {state}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.chalk },
});
