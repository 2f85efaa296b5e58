import { i18n } from '@/services/i18n';
import { confirm } from '@/state/confirm';
import { useLeaveGuard } from '../useLeaveGuard';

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
export const useDiscardGuard = (unsaved: boolean) => useLeaveGuard(unsaved, confirmDiscard);
