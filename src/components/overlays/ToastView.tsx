import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  largeText,
  radius,
  shadow,
  size,
  space,
  TextScaleLimit,
  useShortWindow,
  useWideWindow,
} from '@/design-system';
import { hideToast, useToastStore } from '@/state/toast';

const SHOWN_MS = { brief: 4000, needsReading: 8000 };
/** On an upright phone a board has two rows of controls, and Undo is in the upper one. */
const ABOVE_BARS = { oneRow: 88, twoRows: 128 };

/** Announces each toast and ends it. The view cannot, as it is mounted anew with every dialog. */
export function ToastLifetime() {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const brief = toast.tone === 'positive' && !toast.action;
    const timer = setTimeout(hideToast, brief ? SHOWN_MS.brief : SHOWN_MS.needsReading);
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}

export function ToastView({ atTop }: { atTop: boolean }) {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const short = useShortWindow();
  const aboveBars = ABOVE_BARS[useWideWindow() || short ? 'oneRow' : 'twoRows'];

  if (!toast) return null;
  const { message, tone, action } = toast;
  const place = atTop ? { top: insets.top + space.sm } : { bottom: insets.bottom + aboveBars };
  return (
    <View style={[styles.frame, place]}>
      <View style={[styles.toast, action ? styles.withAction : styles.untouchable]}>
        <TextScaleLimit value={largeText.pinned}>
          <Banner
            message={message}
            tone={tone}
            icon={tone === 'positive' ? CircleCheck : undefined}
          >
            {action && (
              <Button
                variant="quiet"
                label={action.label}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
          </Banner>
        </TextScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: size.formColumn,
    borderRadius: radius.field,
    boxShadow: shadow.floating,
  },
  withAction: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
});
