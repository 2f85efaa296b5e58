import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useCell } from '../theme/room';
import { useTheme } from '../theme/useTheme';
import { radius, size, space } from '../tokens/metrics';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  /** Buttons; they drop below the message together when it needs the width. */
  children?: ReactNode;
}

export function Banner({ message, tone = 'attention', icon, children }: BannerProps) {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  const isError = tone === 'danger';
  const besideButtons = useCell(200);
  return (
    <Row
      wrap
      gap="none"
      justify="flex-end"
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? 'assertive' : 'polite'}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Row gap="md" style={[styles.message, Boolean(children) && besideButtons]}>
        <Icon glyph={icon ?? (isError ? CircleAlert : Info)} color={ink} size={size.smallIcon} />
        <Text variant="label" color={ink} style={styles.text}>
          {message}
        </Text>
      </Row>
      <Row wrap gap="none" justify="flex-end" style={styles.buttons}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field, paddingHorizontal: space.lg, paddingVertical: space.xs },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  buttons: { flexShrink: 1 },
  text: { flexShrink: 1, minWidth: 0 },
});
