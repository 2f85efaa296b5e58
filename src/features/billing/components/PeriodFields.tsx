import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components';
import { DateTimeField, Row, Stack, useCell } from '@/design-system';
import { PERIOD_PRESETS, periodSchema, type PeriodPreset } from '@/domain/billing/period';
import { describeFieldError } from '@/services/i18n';
import type { PeriodChoice } from '../hooks/usePeriod';

const CHOICES = [...(Object.keys(PERIOD_PRESETS) as PeriodPreset[]), 'custom' as const];

interface PeriodFieldsProps {
  choice: PeriodChoice;
  onSubmit?: () => void;
  /** Other filters, which share its rows. */
  children?: ReactNode;
}

export function PeriodFields({ choice, onSubmit, children }: PeriodFieldsProps) {
  const { t } = useTranslation('billing');
  const { typed } = choice;
  const cell = useCell(168);
  const issues = periodSchema.safeParse(typed).error?.issues;

  const dates = (['from', 'to'] as const).map((end) => (
    <Stack key={end} style={cell}>
      <DateTimeField
        mode="date"
        label={t(`period.${end}`)}
        error={describeFieldError(issues?.find(({ path }) => path[0] === end)?.message)}
        value={typed[end]}
        onChange={(date) => choice.type({ ...typed, [end]: date })}
        onSubmit={onSubmit}
      />
    </Stack>
  ));

  return (
    <Stack>
      <Row wrap gap="md" align="flex-start">
        <Stack style={cell}>
          <Select
            label={t('period.label')}
            choices={CHOICES.map((value) => ({ value, label: t(`period.${value}`) }))}
            value={choice.preset}
            onChange={choice.choose}
          />
        </Stack>
        {Children.map(children, (field) => field && <Stack style={cell}>{field}</Stack>)}
      </Row>
      {choice.preset === 'custom' && (
        <Row wrap gap="md" align="flex-start">
          {dates}
        </Row>
      )}
    </Stack>
  );
}
