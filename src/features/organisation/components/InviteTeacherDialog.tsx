import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { EMAIL_INPUT } from '@/components/forms/emailInput';
import { inviteTeacher, teacherInvitation } from '@/domain/organisation/contracts';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';

export function InviteTeacherDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('organisation');
  const practiceId = useStaff().practice.id;
  const { server } = useServices();
  const form = useSchemaForm(teacherInvitation, { email: '' }, async ({ email }) => {
    await server.call(inviteTeacher, { practiceId, email });
    showToast(t('invite.sent', { email }));
    onClose();
  });
  return (
    <FormDialog
      title={t('invite.action')}
      submitLabel={t('invite.send')}
      form={form}
      onClose={onClose}
    >
      <FormText
        {...EMAIL_INPUT}
        form={form}
        name="email"
        label={t('invite.email')}
        hint={t('invite.hint')}
        autoFocus
      />
    </FormDialog>
  );
}
