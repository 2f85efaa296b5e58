import { useTranslation } from 'react-i18next';
import { Avatar, Divider, ListRow, Segmented, Stack, Text } from '@/design-system';
import { attendanceSchema } from '@/domain/billing/record';
import { describeRate, money } from '@/services/i18n/money';
import type { Ending } from '../hooks/useEnding';

export function StudentCharges({ ending, priced }: { ending: Ending; priced: boolean }) {
  const { t } = useTranslation('billing');
  const unpriced = priced ? t('noPackage') : undefined;
  return ending.charges.map(({ id, name, rate, attended, amountMinor }) => (
    <Stack key={id} gap="none">
      <Divider />
      <ListRow
        title={name}
        subtitle={rate ? describeRate(rate) : unpriced}
        leading={<Avatar name={name} />}
        trailing={
          <Text variant="heading" color={ending.fault ? 'muted' : 'text'}>
            {rate && amountMinor > 0 ? money(amountMinor, rate.currency) : t('noCharge')}
          </Text>
        }
      />
      <Segmented
        label={t('end.attendanceOf', { name })}
        choices={attendanceSchema.options
          .filter((value) => rate ?? value !== 'absentCharged')
          .map((value) => ({ value, label: t(`attendance.${value}`) }))}
        value={attended}
        onChange={(value) => ending.mark(id, value)}
      />
    </Stack>
  ));
}
