import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard, Row, space, Stack, Text, useCell } from '@/design-system';
import { isVoid, type LessonRecord } from '@/domain/billing/record';
import { describeRate } from '@/services/i18n/money';
import { useDateFormats } from '@/state/session';

interface RecordFactsProps {
  record: LessonRecord;
  teacherName: string | undefined;
  payerName: string | undefined;
}

export function RecordFacts({ record, teacherName, payerName }: RecordFactsProps) {
  const { basis, rateMinor, currency, outcome } = record;
  const { t } = useTranslation(['reports', 'billing']);
  const formats = useDateFormats();
  const cell = useCell(140);
  const moment = (at: Date) => `${formats.date(at)}, ${formats.time(at)}`;

  const facts = [
    [t('record.start'), moment(record.startedAt)],
    [t('record.end'), moment(record.endedAt)],
    [t('record.duration'), t('billing:minutes', { count: record.actualMinutes })],
    [t('record.attendance'), !isVoid(outcome) && t(`billing:attendance.${record.attendance}`)],
    [t('record.rate'), basis && currency && describeRate({ basis, rateMinor, currency })],
    [t('record.teacher'), teacherName],
    [t('record.payer'), payerName],
  ] as const;

  return (
    <Stack gap="sm">
      <ListCard>
        {facts.map(
          ([label, value]) =>
            value && (
              <Row key={label} wrap gap="none" align="flex-start" style={styles.fact}>
                <Text color="muted">{label}</Text>
                <Stack style={cell}>
                  <Text variant="strong" align="right">
                    {value}
                  </Text>
                </Stack>
              </Row>
            ),
        )}
      </ListCard>
      <Text variant="caption" color="muted" style={styles.note}>
        {t(`record.outcome.${outcome}`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: space.lg, paddingVertical: space.md },
  note: { paddingHorizontal: space.lg },
});
