import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenModal, type ScreenModalProps } from '@/components/overlays/ScreenModal';
import {
  Heading,
  IconButton,
  radius,
  Row,
  size,
  space,
  Stack,
  themedStyles,
} from '@/design-system';

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={useStyles().handle} />;
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().panel]} />
);

const Backdrop = ({ style, ...props }: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessibilityLabel={useTranslation().t('cancel')}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    style={[style, useStyles().scrim]}
  />
);

/** Open for as long as it is mounted. */
export function SlidingSheet({ title, onClose, children }: ScreenModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, useWindowDimensions().width - size.formColumn) / 2;
  return (
    <ScreenModal title={title} onClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + space.xl}
          style={{ marginHorizontal: margin }}
          handleComponent={Handle}
          backgroundComponent={Background}
          backdropComponent={Backdrop}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Stack gap="sm" style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}>
              <Row justify="space-between" style={styles.titleRow}>
                <Heading>{title}</Heading>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </Row>
              {children}
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: size.target,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: space.xl },
  titleRow: { marginRight: -space.md },
}));
