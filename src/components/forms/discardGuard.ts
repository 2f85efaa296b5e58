import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '@/services/device/askBeforeUnload';
import { i18n } from '@/services/i18n';
import { confirm } from '@/state/confirm';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
    interruptsBack: true,
  });

/** Asks before Back, or a browser's Reload, throws away a form on the screen or over it. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
}
