import { useTranslation } from 'react-i18next';
import { FormDialog, FormText, useNewId, useSchemaForm } from '@/components';
import { contactDetails, saveContact } from '@/domain/people/contracts';
import { FormPackage } from '@/features/billing';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';

const essentials = contactDetails.pick({ name: true, packageId: true });

interface QuickStudentDialogProps {
  onAdded?: (studentId: string) => void;
  onClose: () => void;
}

/** Just enough of a student to teach and bill them. The rest is on their page. */
export function QuickStudentDialog({ onAdded, onClose }: QuickStudentDialogProps) {
  const { t } = useTranslation(['lessons', 'common']);
  const { server } = useServices();
  const { practice, member } = useStaff();
  const id = useNewId();
  const form = useSchemaForm(essentials, { name: '', packageId: null }, async (student) => {
    await server.call(saveContact, { ...student, id, kind: 'student', practiceId: practice.id });
    onAdded?.(id);
    onClose();
  });
  return (
    <FormDialog form={form} title={t('form.addStudent')} onClose={onClose}>
      <FormText form={form} name="name" label={t('common:name')} autoFocus autoCapitalize="words" />
      <FormPackage
        form={form}
        name="packageId"
        label={t('form.rate')}
        noneLabel={t(member.defaultPackageId ? 'form.defaultRate' : 'form.noRate')}
      />
    </FormDialog>
  );
}
