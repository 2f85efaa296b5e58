import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors, space, Text } from '@/design-system';
import { hasCode } from '@/domain/errors';

function stateOf(error: unknown) {
  if (!error) return 'loading';
  if (hasCode(error, 'mediaMissing')) return 'onItsWay';
  return hasCode(error, 'offline', 'timedOut') ? 'offline' : 'failed';
}

/** Holds a picture's place, and says why it is not there. */
export function PicturePlaceholder({ name, error }: { name: string; error: unknown }) {
  const { t } = useTranslation('documents');
  const state = t(`placeholder.${stateOf(error)}`);
  return (
    <View accessible role="img" aria-label={`${name}: ${state}`} style={styles.placeholder}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} style={styles.ink}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2} align="center" style={styles.ink}>
          {state}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: fixedColors.paperRule,
    backgroundColor: fixedColors.chalk,
  },
  // The top of a tall page is the part that is first in view.
  words: {
    flex: 1,
    maxHeight: 480,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ink: { color: fixedColors.chalkboard },
});
