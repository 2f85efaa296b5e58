import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  fixedColors,
  radius,
  Row,
  size,
  space,
  Text,
  Touchable,
  type Glyph,
} from '@/design-system';

interface TileProps {
  name: string;
  /** Shown in place of the name. */
  caption?: string;
  muted: boolean;
  speaking: boolean;
  /** Why there is no picture, when something is wrong. */
  trouble?: string;
  action?: { label: string; icon: Glyph; onPress: () => void } | false;
  picture: ReactNode;
}

/** One person in the call. It fills its parent. */
export function Tile(props: TileProps) {
  const { name, caption = name, muted, speaking, trouble, action, picture } = props;
  const { t } = useTranslation('call');
  const placeholder = trouble ? (
    // Four tiles across a phone are a word wide, and a word must not break in two.
    <Text
      variant="tiny"
      align="center"
      numberOfLines={trouble.includes(' ') ? 2 : 1}
      maxFontSizeMultiplier={1.1}
      style={styles.ink}
    >
      {trouble}
    </Text>
  ) : (
    <Avatar name={name} size={32} />
  );

  return (
    <View
      role="group"
      aria-label={muted ? t('tile.muted', { name: caption }) : caption}
      style={styles.tile}
    >
      {picture || <View style={styles.placeholder}>{placeholder}</View>}
      <Row gap="xs" style={styles.caption}>
        {muted && (
          <View aria-hidden>
            <MicOff color={fixedColors.onVideo} size={12} />
          </View>
        )}
        <Text variant="tiny" numberOfLines={1} style={styles.ink}>
          {caption}
        </Text>
      </Row>
      {speaking && <View style={styles.ring} />}
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <View aria-hidden style={styles.actionDisc}>
            <action.icon color={fixedColors.onVideo} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radius.field,
    backgroundColor: fixedColors.videoGround,
    overflow: 'hidden',
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    paddingBottom: space.lg,
  },
  ink: { color: fixedColors.onVideo, flexShrink: 1 },
  caption: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    maxWidth: '90%',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.videoScrim,
  },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: fixedColors.amber,
  },
  action: {
    position: 'absolute',
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  actionDisc: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.videoScrim,
  },
});
