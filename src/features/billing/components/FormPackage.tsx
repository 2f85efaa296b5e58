import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, type SchemaForm } from '@/components';
import { Button, Row, Stack } from '@/design-system';
import { isAdmin } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import { usePackageChoices, useUsualCurrency } from '../hooks/usePackages';
import { PackageDialog } from './PackageDialog';

interface FormPackageProps<Values extends FieldValues> {
  form: Pick<SchemaForm<Values>, 'submit' | 'control'>;
  name: NoInfer<FieldPath<Values>>;
  label: string;
  /** What having no package means here. */
  noneLabel: string;
}

/** Picks a package, or creates one without leaving the form. Only admins set prices. */
export function FormPackage<Values extends FieldValues>(props: FormPackageProps<Values>) {
  const { t } = useTranslation('billing');
  const { field } = useController({ control: props.form.control, name: props.name });
  const [held] = useState(field.value);
  const choices = usePackageChoices(held);
  const usualCurrency = useUsualCurrency().data;
  const [creating, setCreating] = useState(false);
  const price = choices.find(({ value }) => value === field.value)?.description;
  if (!isAdmin(useStaff())) return null;

  return (
    <Stack gap="none">
      <FormSelect {...props} hint={price} choices={choices} />
      <Row>
        <Button
          variant="quiet"
          icon={Plus}
          label={t('packages.add')}
          disabled={!usualCurrency}
          onPress={() => setCreating(true)}
        />
      </Row>
      {creating && <PackageDialog onSaved={field.onChange} onClose={() => setCreating(false)} />}
    </Stack>
  );
}
