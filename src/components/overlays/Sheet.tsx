import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Heading,
  IconButton,
  radius,
  Row,
  shadow,
  size,
  space,
  Stack,
  themedStyles,
  useEntrance,
  useWideWindow,
} from '@/design-system';
import { ScreenModal } from './ScreenModal';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Stays in view below it. */
  footer?: ReactNode;
  width?: 'formColumn' | 'column';
  children: ReactNode;
}

/** A modal panel: at the foot of a phone's screen, in the middle of a wide one. */
export function Sheet(props: SheetProps & { above?: ReactNode }) {
  const { title, onClose, header, footer, width = 'formColumn', above, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  const entrance = useEntrance();
  const shape = wide
    ? [styles.centred, { maxWidth: size[width] }]
    : { marginTop: insets.top + space.xl, paddingBottom: insets.bottom + space.md };

  return (
    <ScreenModal title={title} onClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, wide && styles.wideFrame]}>
        <Animated.View style={[styles.panel, shape, entrance]}>
          <Row style={styles.titleRow}>
            <Stack grow>
              <Heading numberOfLines={3}>{title}</Heading>
            </Stack>
            <IconButton icon={X} label={t('close')} onPress={() => onClose()} />
          </Row>
          {header && <Stack style={styles.band}>{header}</Stack>}
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack gap="lg" style={styles.band}>
              {children}
            </Stack>
          </ScrollView>
          {footer && <Stack style={styles.band}>{footer}</Stack>}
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
  centred: { borderRadius: radius.card, marginVertical: space.xl, paddingBottom: space.lg },
  titleRow: { paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.md },
  band: { paddingHorizontal: space.xl, paddingVertical: space.sm },
}));
