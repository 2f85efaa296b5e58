import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/design-system';
import { LessonReminders } from '@/features/reminders';
import { linksFor } from '@/navigation';
import { useServices } from '@/services/context';
import { dotted } from '@/services/i18n/dotted';
import { useLeftClosedDialogs } from './DialogHistory';
import { RootNavigator } from './RootNavigator';
import { STACK_ROUTES, TAB_ROUTES } from './routeList';

const container = createNavigationContainerRef();

/** Unknown for the link that starts the app, and for a phone's, which may wait for a sign-in. */
const routesInUse = () =>
  Platform.OS === 'web' && container.isReady() ? container.getRootState()?.routeNames : undefined;

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [dark, colors]);
}

export function Navigation() {
  const { t } = useTranslation();
  const { appUrl } = useServices().settings;
  const links = useMemo(
    () => linksFor([createURL('/'), appUrl], TAB_ROUTES, STACK_ROUTES, routesInUse),
    [appUrl],
  );
  const theme = useNavigationTheme();
  if (!useLeftClosedDialogs()) return null;
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={links}
      documentTitle={{
        formatter: (options) => dotted(options?.title, t('appName')),
      }}
    >
      <RootNavigator />
      <LessonReminders />
    </NavigationContainer>
  );
}
