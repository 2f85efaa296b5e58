import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabName } from './params';

/** Shows a tab, closing any screens that lie over the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen: TabName) => navigation.navigate('Tabs', { screen }, { pop: true }),
    [navigation],
  );
}
