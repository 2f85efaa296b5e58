import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  FormDialog,
  FormSegmented,
  FormSwitch,
  FormText,
  useNewId,
  useSchemaForm,
} from '@/components';
import { Text } from '@/design-system';
import { packageName, savePackage, setDefaultPackage } from '@/domain/billing/contracts';
import { plainAmount, rateAmount } from '@/domain/billing/money';
import { basisSchema, type RatePackage } from '@/domain/billing/ratePackage';
import { differences } from '@/domain/differences';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { amountFields, withAmount } from '../amountForm';
import { usePackages, useUsualCurrency } from '../hooks/usePackages';
import { FormAmount } from './FormAmount';

const schema = withAmount(
  amountFields.extend({ name: packageName, basis: basisSchema, asDefault: z.boolean() }),
  rateAmount,
);

type Details = Pick<RatePackage, 'name' | 'basis' | 'amountMinor' | 'currency'>;

/** A price changes as a whole, so one person's amount never meets another's currency. */
const partsOf = ({ name, basis, amountMinor, currency }: Details) => ({
  name,
  price: { basis, amountMinor, currency },
});

interface PackageDialogProps {
  editing?: RatePackage;
  onSaved?: (packageId: string) => void;
  onClose: () => void;
}

export function PackageDialog({ editing, onSaved, onClose }: PackageDialogProps) {
  const { t } = useTranslation('billing');
  const { practice, member } = useStaff();
  const newId = useNewId();
  const isFirst = usePackages().data?.length === 0;
  const usualCurrency = useUsualCurrency().data;
  const { server } = useServices();
  // Compared with the package as it was opened, so that a colleague's change meanwhile is kept.
  const [opened, setOpened] = useState(editing ? partsOf(editing) : {});

  const form = useSchemaForm(
    schema,
    {
      name: editing?.name ?? '',
      basis: editing?.basis ?? 'hourly',
      amount: editing ? plainAmount(editing.amountMinor, editing.currency) : '',
      currency: editing?.currency ?? usualCurrency,
      asDefault: isFirst,
    },
    async ({ asDefault, ...fields }) => {
      const [id, practiceId] = [editing?.id ?? newId, practice.id];
      const changes = differences(opened, partsOf(fields));
      const { name, price } = { ...partsOf(editing ?? fields), ...changes };
      // A try that seems to fail may have been saved, so the next one sends the whole form.
      setOpened({});
      await server.call(savePackage, { ...price, name, id, practiceId, active: editing?.active });
      if (asDefault) {
        await server.call(setDefaultPackage, { practiceId, teacherId: member.id, packageId: id });
      }
      onSaved?.(id);
      onClose();
    },
  );

  return (
    <FormDialog title={t(editing ? 'packages.edit' : 'packages.add')} form={form} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t('packages.name')}
        placeholder={t('packages.namePlaceholder')}
        autoFocus={!editing}
      />
      <FormSegmented
        form={form}
        name="basis"
        label={t('packages.basis')}
        choices={basisSchema.options.map((value) => ({ value, label: t(`packages.${value}`) }))}
      />
      <FormAmount
        form={form}
        label={t('packages.rate')}
        hint={t(`packages.rateHint.${form.watch('basis')}`)}
      />
      {editing ? (
        <Text variant="caption" color="muted">
          {t('packages.editHint')}
        </Text>
      ) : (
        <FormSwitch
          form={form}
          name="asDefault"
          label={t('packages.makeDefault')}
          hint={t('packages.makeDefaultHint')}
        />
      )}
    </FormDialog>
  );
}
