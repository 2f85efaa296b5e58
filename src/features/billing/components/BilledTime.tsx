import { useTranslation } from 'react-i18next';
import { Banner, DateTimeField, Row, Segmented, Stack, Text, useCell } from '@/design-system';
import { describeFieldError } from '@/services/i18n';
import { useDateFormats } from '@/state/session';
import type { Ending } from '../hooks/useEnding';

const EDGES = [
  ['startedAt', 'end.from'],
  ['endedAt', 'end.to'],
] as const;

export function BilledTime({ ending, plannedMinutes }: { ending: Ending; plannedMinutes: number }) {
  const { t } = useTranslation('billing');
  const formats = useDateFormats();
  const cell = useCell(128);
  const { offers, span, fault } = ending;

  return (
    <Stack>
      <Stack gap="none">
        <Text variant="display" color={fault ? 'muted' : 'text'} aria-live="polite">
          {t('minutes', { count: ending.minutes })}
        </Text>
        <Text color="muted">
          {t('end.plannedFor', { day: formats.day(span.startedAt), minutes: plannedMinutes })}
        </Text>
      </Stack>
      {ending.shortenedForThem && <Banner message={t('end.overran')} />}
      {offers.length > 1 && (
        <Segmented
          label={t('end.billedTime')}
          choices={offers.map(([value]) => ({ value, label: t(`end.${value}`) }))}
          value={offers.find(([, offer]) => offer === span)?.[0] ?? ''}
          onChange={(picked) =>
            ending.choose(offers.find(([name]) => name === picked)?.[1] ?? span)
          }
        />
      )}
      <Row wrap gap="md">
        {EDGES.map(([edge, label]) => (
          <Stack key={edge} style={cell}>
            <DateTimeField
              mode="time"
              label={t(label)}
              value={ending.timeOf(edge)}
              onChange={(time) => ending.type(edge, time)}
            />
          </Stack>
        ))}
      </Row>
      {fault && (
        <Text variant="label" color="danger" role="alert">
          {describeFieldError(fault)}
        </Text>
      )}
    </Stack>
  );
}
