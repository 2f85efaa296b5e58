import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes to the first screen of whoever is here: Welcome, Home or Family. */
export function useGoHome() {
  const navigation = useNavigation();
  return useCallback(() => {
    const root = navigation.getParent() ?? navigation;
    const name = root.getState()?.routeNames[0];
    if (name) root.dispatch(CommonActions.reset({ routes: [{ name }] }));
  }, [navigation]);
}

/** A screen opened from a link has nothing behind it, so Back leads home. */
export function useGoBack() {
  const navigation = useNavigation();
  const goHome = useGoHome();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : goHome()),
    [navigation, goHome],
  );
}
