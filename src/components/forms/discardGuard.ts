import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { i18n } from '@/services/i18n';
import { confirm } from '@/state/confirm';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });

/** Asks before Back closes the screen, and throws away a form that is on it or over it. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
