import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { inviteTeacher, teacherInvitation } from '@/domain/organisation/contracts';
import { useServerCall } from '@/services/api/hooks';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';

export function InviteTeacherDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('organisation');
  const practiceId = useStaff().practice.id;
  const inviting = useServerCall(inviteTeacher);
  const form = useSchemaForm(teacherInvitation, { email: '' }, async ({ email }) => {
    await inviting.mutateAsync({ practiceId, email });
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
        form={form}
        name="email"
        label={t('invite.email')}
        hint={t('invite.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}
