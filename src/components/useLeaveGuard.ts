import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '@/services/device/askBeforeUnload';

/** While `guarded`, Back waits for `mayLeave`, and a browser asks before it leaves the page. */
export function useLeaveGuard(guarded: boolean, mayLeave: () => Promise<boolean>) {
  const navigation = useNavigation();
  usePreventRemove(guarded, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => (guarded ? askBeforeUnload() : undefined), [guarded]);
}
