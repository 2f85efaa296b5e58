import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/useTheme';
import { radius } from '../tokens/metrics';
import { TONES, type Tone } from './tones';

type AvatarProps = ({ name: string } | { icon: Glyph }) & { tone?: Tone; size?: number };

function initialsOf(name: string): string {
  const letters = name.match(/\S+/g)?.map((word) => [...word][0]) ?? [];
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

/** A tinted disc with a person's initials or an icon. */
export function Avatar({ tone = 'positive', size = 40, ...subject }: AvatarProps) {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  const disc = { width: size, height: size, backgroundColor: colors[fill] };
  const lettering = { fontSize: size * 0.38, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {'icon' in subject ? (
        <Icon glyph={subject.icon} color={ink} size={size / 2} />
      ) : (
        <Text variant="heading" color={ink} allowFontScaling={false} style={lettering}>
          {initialsOf(subject.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
