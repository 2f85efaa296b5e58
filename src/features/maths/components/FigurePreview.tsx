import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg from 'react-native-svg';
import { DrawnShapes } from '@/components/DrawnShapes';
import { fixedColors, largeText, radius, space, Text, themedStyles } from '@/design-system';
import { drawingOf } from '@/domain/board';
import { describeError } from '@/services/i18n';
import type { Preview } from '../hooks/usePreview';

interface FigurePreviewProps {
  preview: Preview;
  color: string;
  height: number;
  /** The form already says what is wrong. */
  quiet: boolean;
}

/**
 * On the board's own white. While the input is wrong, the last good drawing stays, faded, with the
 * reason over it: a message that took room would move the keys under the typist's finger.
 */
export function FigurePreview({
  preview: { data, error, waiting },
  color,
  height,
  quiet,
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
        !error && (
          <Text variant="caption" align="center" style={styles.hint}>
            {t('previewHint')}
          </Text>
        )
      )}
      {Boolean(error) && !quiet && (
        <Text
          role="alert"
          aria-live="polite"
          variant="tiny"
          color="danger"
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={largeText.pinned}
          style={styles.reason}
        >
          {describeError(error)}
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
    overflow: 'hidden',
  },
  reason: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.dangerTint,
  },
  figure: { width: '100%', height: '100%' },
  stale: { opacity: 0.3 },
  hint: { color: fixedColors.chalkboard },
}));
