import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormText } from '@/components';
import { EMAIL_INPUT } from '@/components/forms/emailInput';
import { Button, Row, Stack } from '@/design-system';
import { mayChange } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import type { ContactForm } from '../hooks/useContactForm';
import { useDirectory } from '../hooks/useDirectory';
import { namesOf } from '../wording';

function ParentSelect({ form }: { form: ContactForm }) {
  const { t } = useTranslation('people', { keyPrefix: 'fields' });
  const staff = useStaff();
  const linkedId = form.formState.defaultValues?.parentId;
  const choices = (useDirectory().data ?? []).flatMap(({ contact, relatives }) => {
    const { id, kind, name, archived, teacherIds } = contact;
    const offered = kind === 'parent' && !archived && mayChange(staff, teacherIds);
    return offered || id === linkedId
      ? { value: id, label: name, description: namesOf(relatives) }
      : [];
  });
  return (
    <FormSelect
      form={form}
      name="parentId"
      label={t('parent')}
      noneLabel={t('noParent')}
      choices={choices}
    />
  );
}

/** Links a student to a parent, who can be named here for the first time. */
export function ParentFields({ form }: { form: ContactForm }) {
  const { t } = useTranslation('people', { keyPrefix: 'fields' });
  const { field: adding } = useController({ control: form.control, name: 'addsParent' });
  return (
    <Stack gap="none">
      {adding.value ? (
        <Stack gap="lg">
          <FormText
            form={form}
            name="newParent.name"
            label={t('parentName')}
            autoCapitalize="words"
            autoFocus
          />
          <FormText
            {...EMAIL_INPUT}
            form={form}
            name="newParent.email"
            label={t('parentEmail')}
            hint={t('emailHint')}
          />
        </Stack>
      ) : (
        <ParentSelect form={form} />
      )}
      <Row>
        <Button
          variant="quiet"
          icon={adding.value ? undefined : Plus}
          label={t(adding.value ? 'existingParent' : 'newParent')}
          onPress={() => adding.onChange(!adding.value)}
        />
      </Row>
    </Stack>
  );
}
