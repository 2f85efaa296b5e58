import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/design-system';
import { deviceTimeZone } from '@/services/device/locale';
import { FormSelect } from './fields';

const choiceOf = (zone: string): Choice => ({ value: zone, label: zone.replaceAll('_', ' ') });

// Hermes cannot list zones, and this list also lets people search by country and city.
async function loadZones(): Promise<Choice[]> {
  const { default: zones } = await import('@vvo/tzdb/raw-time-zones.json');
  return zones.map(({ name, countryName, mainCities }) => ({
    ...choiceOf(name),
    description: [countryName, ...mainCities].filter(Boolean).join(', '),
  }));
}

type FormTimeZoneProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormSelect<Values>>,
  'choices' | 'label'
>;

/** A searchable list of zones, led by the chosen one and the device's. */
export function FormTimeZone<Values extends FieldValues>(props: FormTimeZoneProps<Values>) {
  const { t } = useTranslation('accounts');
  const chosen: string | null = useWatch({ control: props.form.control, name: props.name });
  const { data: zones = [] } = useQuery({
    queryKey: ['timeZones'],
    queryFn: loadZones,
    staleTime: Infinity,
  });
  const leading = [...new Set([chosen || deviceTimeZone(), deviceTimeZone()])];
  const choices = [
    ...leading.map((zone) => zones.find(({ value }) => value === zone) ?? choiceOf(zone)),
    ...zones.filter(({ value }) => !leading.includes(value)),
  ];
  return <FormSelect label={t('timeZone')} {...props} choices={choices} />;
}
