import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog, FormMultiSelect, FormSwitch, FormText } from '@/components';
import { EMAIL_INPUT } from '@/components/forms/emailInput';
import { FormTimeZone } from '@/components/forms/FormTimeZone';
import { isAdmin, managesTeam } from '@/domain/organisation/staff';
import { mayReaddress } from '@/domain/people/family';
import { FormPackage } from '@/features/billing';
import { useTeacherChoices } from '@/features/lessons';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';
import { useContactForm, type ContactDraft, type ContactForm } from '../hooks/useContactForm';
import { withoutPackage } from '../wording';
import { ParentFields } from './ParentFields';

function StudentFields({ form, draft }: { form: ContactForm; draft: ContactDraft }) {
  const { t } = useTranslation('people', { keyPrefix: 'fields' });
  const staff = useStaff();
  const teachers = useTeacherChoices();
  return (
    <>
      <FormPackage
        form={form}
        name="packageId"
        label={t('package')}
        noneLabel={t(withoutPackage(staff))}
      />
      {managesTeam(staff) && (
        <FormMultiSelect
          form={form}
          name="teacherIds"
          label={t('teachers')}
          placeholder={t('noTeacher')}
          choices={teachers}
        />
      )}
      {!draft.userId && <FormTimeZone form={form} name="timezone" noneLabel={t('sameZone')} />}
    </>
  );
}

interface ContactDialogProps {
  draft: ContactDraft;
  /** Closes the dialog with null, or opens it again for the next person. */
  onDraft: (draft: ContactDraft | null) => void;
}

export function ContactDialog({ draft, onDraft }: ContactDialogProps) {
  const { t } = useTranslation('people');
  const staff = useStaff();
  const isNew = !draft.id;
  const isStudent = draft.kind === 'student';
  const form = useContactForm(draft, (name) => {
    onDraft(null);
    const again = { label: t('addAnother'), onPress: () => onDraft(draft) };
    if (isNew) showToast(t('added', { name }), again);
  });
  const [email, addsParent, parentEmail] = useWatch({
    control: form.control,
    name: ['email', 'addsParent', 'newParent.email'],
  });
  const hasAddress = Boolean(email || (addsParent && parentEmail));

  return (
    <FormDialog
      title={t(`${isNew ? 'add' : 'edit'}.${draft.kind}`)}
      form={form}
      onClose={() => onDraft(null)}
    >
      <FormText
        form={form}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      {(isNew || mayReaddress(staff, draft)) && (
        <FormText
          {...EMAIL_INPUT}
          form={form}
          name="email"
          label={t('fields.email')}
          hint={t(draft.userId ? 'fields.emailEndsLogin' : 'fields.emailHint')}
        />
      )}
      {isStudent && (isNew || isAdmin(staff)) && <ParentFields form={form} />}
      {isNew && hasAddress && <FormSwitch form={form} name="invite" label={t('fields.invite')} />}
      {isStudent && <StudentFields form={form} draft={draft} />}
    </FormDialog>
  );
}
