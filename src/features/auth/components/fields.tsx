import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSegmented, FormText, type SchemaForm } from '@/components';
import { EMAIL_INPUT } from '@/components/forms/emailInput';
import { SHORTEST_PASSWORD } from '@/domain/accounts/credentials';
import { chosenRole, type ChosenRole, type ProfileChoices } from '@/domain/accounts/profile';

interface In<Values extends object> {
  form: Pick<SchemaForm<Values>, 'control' | 'submit'>;
}

export function EmailField<Values extends { email: string }>({ form }: In<Values>) {
  const { t } = useTranslation('accounts');
  return (
    <FormText
      {...EMAIL_INPUT}
      form={form}
      name={'email' as FieldPath<Values>}
      label={t('fields.email')}
      autoComplete="email"
    />
  );
}

export function PasswordField<Values extends { password: string }>(
  props: In<Values> & { isNew?: boolean },
) {
  const { form, isNew } = props;
  const { t } = useTranslation('accounts');
  const [shown, setShown] = useState(false);
  return (
    <FormText
      form={form}
      name={'password' as FieldPath<Values>}
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint', { least: SHORTEST_PASSWORD }) : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      action={{
        icon: shown ? EyeOff : Eye,
        label: t(shown ? 'fields.hidePassword' : 'fields.showPassword'),
        onPress: () => setShown(!shown),
      }}
    />
  );
}

export function RoleField<Values extends ProfileChoices>({ form }: In<Values>) {
  const { t } = useTranslation('accounts');
  const name = 'role' as FieldPath<Values>;
  const role = useWatch({ control: form.control, name }) as ChosenRole;
  return (
    <FormSegmented
      form={form}
      name={name}
      label={t('fields.role')}
      hint={t(`roleHints.${role}`)}
      choices={chosenRole.options.map((value) => ({ value, label: t(`roles.${value}`) }))}
    />
  );
}

export function NameField<Values extends { displayName: string }>({ form }: In<Values>) {
  const { t } = useTranslation('accounts');
  return (
    <FormText
      form={form}
      name={'displayName' as FieldPath<Values>}
      label={t('fields.name')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
