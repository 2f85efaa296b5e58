import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import {
  Heading,
  IconButton,
  Row,
  size,
  space,
  Stack,
  Text,
  themedStyles,
  useWideWindow,
} from '@/design-system';
import { OfflineBanner } from './OfflineBanner';
import { useGoBack } from './useGoBack';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s beside the title. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  width?: 'column' | 'wideColumn';
  /** False when the content fills the screen and scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, actions, footer, width = 'column', scroll = true, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const navigation = useNavigation();
  const goBack = useGoBack();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const isTab = navigation.getState()?.type === 'tab';
  const edges: Edge[] = ['top', 'left', 'right', ...(isTab && !wide ? [] : ['bottom' as const])];
  const column = [styles.column, wide && styles.wideColumn, { maxWidth: size[width] }];

  return (
    <SafeAreaView role="main" edges={edges} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Stack style={[column, styles.header, wide && styles.wideHeader]}>
          <Row>
            {!isTab && (
              <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} style={styles.back} />
            )}
            <Stack gap="none" grow justify="center" style={styles.titles}>
              <Heading
                level={1}
                variant={wide && isTab ? 'display' : 'title'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Heading>
              {subtitle ? (
                <Text color="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            {actions}
          </Row>
          <OfflineBanner />
        </Stack>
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
        {footer && <Stack style={[column, styles.footer]}>{footer}</Stack>}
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
  back: { marginLeft: -space.sm },
  titles: { minHeight: size.target },
  content: { paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md },
}));
