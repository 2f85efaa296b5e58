import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Heading,
  IconButton,
  largeText,
  radius,
  Row,
  shadow,
  size,
  space,
  Stack,
  TextScaleLimit,
  themedStyles,
  useEntrance,
  useShortWindow,
  useWideWindow,
} from '@/design-system';
import { ScreenModal } from './ScreenModal';
import { useAnchoring, type Anchor } from './useAnchoring';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Stays in view below it. */
  footer?: ReactNode;
  width?: 'formColumn' | 'column';
  /** For a menu or a list of choices: in a large window it opens by this view, and dims nothing. */
  anchor?: Anchor;
  /** For content that is a scrolling list already, and so shrinks to the room that there is. */
  scrollsItself?: boolean;
  children: ReactNode;
}

/** A rule above the footer shows that there is more to scroll to. */
function ScrollingBody({ header, footer, children }: SheetProps) {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const [mostNeeded, setMostNeeded] = useState(0);
  if (needed > mostNeeded) setMostNeeded(needed);
  // A search in the header stays where it is while its results dwindle.
  const steady = Boolean(header) && needed < mostNeeded && { height: mostNeeded };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={needed > room ? 0 : undefined}
      style={[styles.body, steady, Boolean(footer) && needed > room && styles.cutOff]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setNeeded(height)}
    >
      <Stack gap="lg" style={styles.band}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** A modal panel: at the foot of a phone's screen, in the middle of a wide one. */
export function Sheet(props: SheetProps & { above?: ReactNode }) {
  const { title, onClose, header, footer, width = 'formColumn', above } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  const short = useShortWindow();
  const entrance = useEntrance();
  const margin = short ? space.sm : space.xl;
  const padding = short ? space.xs : space.md;
  const shape = wide
    ? [
        styles.centred,
        {
          maxWidth: size[width],
          marginTop: margin,
          marginBottom: Math.max(margin, insets.bottom),
          paddingBottom: padding + space.xs,
        },
      ]
    : { marginTop: insets.top + margin, paddingBottom: insets.bottom + padding };
  const anchored = useAnchoring(props.anchor);

  return (
    <ScreenModal title={title} onClose={onClose}>
      <View
        style={anchored ? StyleSheet.absoluteFill : styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && (anchored?.frame ?? styles.wideFrame)]}
      >
        {anchored && <View style={anchored.spacer} />}
        <Animated.View
          style={[styles.panel, shape, anchored && [styles.outlined, anchored.panel], entrance]}
        >
          <Row align="flex-start" style={[styles.titleRow, { paddingTop: padding }]}>
            <Stack grow justify="center" style={styles.title}>
              <Heading
                numberOfLines={short ? 1 : 3}
                maxFontSizeMultiplier={short ? largeText.pinned : largeText.byVariant.heading}
              >
                {title}
              </Heading>
            </Stack>
            <IconButton icon={X} label={t('close')} onPress={() => onClose()} />
          </Row>
          {header && <Stack style={styles.band}>{header}</Stack>}
          {props.scrollsItself ? (
            <Stack style={[styles.band, styles.shrinking]}>{props.children}</Stack>
          ) : (
            <ScrollingBody {...props} />
          )}
          <TextScaleLimit value={short ? largeText.pinned : largeText.dialogButtons}>
            {footer && <Stack style={styles.band}>{footer}</Stack>}
          </TextScaleLimit>
        </Animated.View>
      </KeyboardAvoidingView>
      {above}
    </ScreenModal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', paddingHorizontal: space.xl },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: shadow.floating,
  },
  centred: { borderRadius: radius.card },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  titleRow: { paddingLeft: space.xl, paddingRight: space.md },
  title: { minHeight: size.target, paddingVertical: space.sm },
  band: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  shrinking: { flexShrink: 1 },
  body: { borderBottomWidth: 1, borderColor: colors.surface },
  cutOff: { borderColor: colors.divider },
}));
