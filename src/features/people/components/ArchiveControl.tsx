import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Contact } from '@/domain/people/contact';
import { saveContact } from '@/domain/people/contracts';
import { useServerCall } from '@/services/api/hooks';
import { confirm } from '@/state/confirm';
import { showError } from '@/state/toast';

export function ArchiveControl({ contact }: { contact: Contact }) {
  const { id, practiceId, kind, name, archived } = contact;
  const { t } = useTranslation('people', { keyPrefix: 'contact' });
  const save = useServerCall(saveContact);

  async function toggle() {
    const question = { title: t('archiveTitle', { name }), message: t('archiveMessage') };
    if (!archived && !(await confirm({ ...question, confirmLabel: t('archive') }))) return;
    save.mutate({ id, practiceId, kind, archived: !archived }, { onError: showError });
  }

  return (
    <Button
      variant="quiet"
      icon={archived ? ArchiveRestore : Archive}
      label={t(archived ? 'restore' : 'archive')}
      busy={save.isPending}
      onPress={toggle}
    />
  );
}
