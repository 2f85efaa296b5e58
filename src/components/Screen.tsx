import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import {
  largeText,
  size,
  space,
  Stack,
  TextScaleLimit,
  themedStyles,
  useWideWindow,
} from '@/design-system';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  width?: 'column' | 'wideColumn';
  /** False when the content fills the screen and scrolls itself. */
  scroll?: boolean;
  /** All that it shows is on the device, so being offline calls for no warning. */
  onDevice?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { footer, width = 'column', scroll = true, onDevice, children, ...header } = props;
  const { title } = header;
  const styles = useStyles();
  const wide = useWideWindow();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const isTab = navigation.getState()?.type === 'tab';
  const edges: Edge[] = ['top', 'left', 'right', ...(isTab && !wide ? [] : ['bottom' as const])];
  const column = [styles.column, wide && styles.wideColumn, { maxWidth: size[width] }];

  return (
    <SafeAreaView role="main" edges={edges} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <TextScaleLimit value={largeText.pinned}>
          <Stack style={[column, styles.header, wide && styles.wideHeader]}>
            <ScreenHeader {...header} isTab={isTab} />
            {!onDevice && <OfflineBanner />}
          </Stack>
        </TextScaleLimit>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Stack gap="xl" style={[column, styles.content]}>
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <Stack grow style={column}>
            {children}
          </Stack>
        )}
        <TextScaleLimit value={largeText.pinned}>
          {footer && <Stack style={[column, styles.footer]}>{footer}</Stack>}
        </TextScaleLimit>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  wideColumn: { paddingHorizontal: space.xxl },
  header: { paddingTop: space.md, paddingBottom: space.sm },
  wideHeader: { paddingTop: space.xl, paddingBottom: space.md },
  content: { paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md },
}));
