import { i18n } from '@/services/i18n';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';

/** Asks, deletes, and says how it went. */
export async function confirmDeletion(name: string, message: string, remove: () => Promise<void>) {
  const title = i18n.t('library:deleteTitle', { name });
  if (!(await confirm({ title, message, confirmLabel: i18n.t('delete'), destructive: true })))
    return;
  await remove().then(() => showToast(i18n.t('library:deleted', { name })), showError);
}
