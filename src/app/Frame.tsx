import '@/services/i18n';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, Notices } from '@/components';
import { fontFiles, useTheme } from '@/design-system';

void SplashScreen.preventAutoHideAsync();

/** What every screen stands on: fonts, safe areas, the ground, toasts and questions. */
export function Frame({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.ground }}
    >
      <StatusBar style="auto" />
      <ErrorBoundary>{ready && children}</ErrorBoundary>
      <Notices />
    </SafeAreaProvider>
  );
}
