import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg from 'react-native-svg';
import { DrawnShapes } from '@/components/DrawnShapes';
import { fixedColors, radius, space, Text, themedStyles } from '@/design-system';
import { drawingOf } from '@/domain/board';
import type { Preview } from '../hooks/usePreview';

interface FigurePreviewProps {
  preview: Preview;
  color: string;
  height: number;
}

/** On the board's own white. While the input is wrong, the last good drawing stays, faded. */
export function FigurePreview({
  preview: { data, error, waiting },
  color,
  height,
}: FigurePreviewProps) {
  const { t } = useTranslation('maths');
  const styles = useStyles();
  return (
    <View style={[styles.paper, { height }]}>
      {data ? (
        <View
          accessible
          role="img"
          aria-label={t('preview')}
          style={[styles.figure, { maxWidth: data.w }, Boolean(error) && styles.stale]}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${data.w} ${data.h}`}>
            <DrawnShapes shapes={drawingOf({ kind: 'figure', data, color, width: 0 })} />
          </Svg>
        </View>
      ) : waiting ? (
        <ActivityIndicator aria-label={t('drawing')} color={fixedColors.chalkboard} />
      ) : (
        <Text variant="caption" style={styles.hint}>
          {t('previewHint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: fixedColors.paper,
  },
  figure: { width: '100%', height: '100%' },
  stale: { opacity: 0.3 },
  hint: { color: fixedColors.chalkboard },
}));
