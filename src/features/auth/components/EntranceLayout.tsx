import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fixedColors, radius, space, Stack, themedStyles, useWideWindow } from '@/design-system';
import { LessonPicture } from './LessonPicture';

const PICTURE_BESIDE_FROM = 940;

interface EntranceLayoutProps {
  /** For the browser's tab. */
  title?: string;
  /** Where the picture has no room beside the content, it goes above it instead of away. */
  alwaysPictured?: boolean;
  children: ReactNode;
}

/** The frame of every screen before an account's own. */
export function EntranceLayout({ title, alwaysPictured, children }: EntranceLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useWideWindow();
  const beside = useWindowDimensions().width >= PICTURE_BESIDE_FROM;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const picture = (
    <View style={[styles.board, beside ? styles.beside : styles.above, wide && styles.roomy]}>
      <LessonPicture />
    </View>
  );
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.side}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, wide && styles.centred]}
        >
          {!beside && alwaysPictured && picture}
          <Stack gap="xl" style={[styles.column, wide && styles.wideColumn]}>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
      {beside && picture}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  side: { flex: 1 },
  scrolled: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: 456, alignSelf: 'center', padding: space.xl },
  wideColumn: { paddingVertical: space.huge },
  board: {
    margin: space.md,
    padding: space.sm,
    borderRadius: radius.card + space.sm,
    backgroundColor: fixedColors.chalkboard,
  },
  beside: { flex: 1.1 },
  above: { flexGrow: 1, minHeight: 180, marginBottom: 0 },
  roomy: { padding: space.xxl },
}));
