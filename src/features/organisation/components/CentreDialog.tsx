import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { FormTimeZone } from '@/components/forms/FormTimeZone';
import { centreDetails, saveCentre } from '@/domain/organisation/contracts';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';

export function CentreDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('organisation');
  const { id: practiceId, isCentre, name, timezone } = useStaff().practice;
  const { server } = useServices();
  const defaults = { name: isCentre ? name : '', timezone };
  const form = useSchemaForm(centreDetails, defaults, (details) =>
    server.call(saveCentre, { practiceId, ...details }).then(onClose),
  );
  return (
    <FormDialog
      title={t(isCentre ? 'centre.edit' : 'found.action')}
      submitLabel={isCentre ? undefined : t('found.action')}
      form={form}
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('centre.name')} autoCapitalize="words" autoFocus />
      <FormTimeZone form={form} name="timezone" hint={t('centre.timezoneHint')} />
    </FormDialog>
  );
}
