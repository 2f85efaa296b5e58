import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, size, Stack, Text } from '@/design-system';
import { isVoid, type LessonRecord } from '@/domain/billing/record';
import { i18n } from '@/services/i18n';
import { money } from '@/services/i18n/money';

function arithmeticOf(record: LessonRecord): string {
  const { basis, currency, rateMinor, actualMinutes: minutes } = record;
  const t = i18n.getFixedT(null, 'reports', 'record.sum');
  if (isVoid(record.outcome)) return t('notHeld');
  if (record.lessonKind === 'meeting') return t('meeting');
  if (!basis || !currency) return t('noPackage');
  if (record.attendance === 'absentWaived') return t('waived');
  const rounded = basis === 'hourly' && (rateMinor * minutes) % 60 !== 0;
  const [rate, amount] = [money(rateMinor, currency), money(record.amountMinor, currency)];
  return t(rounded ? 'rounded' : basis, { rate, minutes, amount });
}

/** The amount, and how it came about. */
export function RecordSum({ record }: { record: LessonRecord }) {
  const { t } = useTranslation(['reports', 'billing']);
  const { amountMinor, currency } = record;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color="muted">
          {t('record.amount')}
        </Text>
        <Text variant="display">
          {currency && amountMinor > 0 ? money(amountMinor, currency) : t('billing:noCharge')}
        </Text>
        <Text>{arithmeticOf(record)}</Text>
      </Stack>
      <Divider />
      <Row align="flex-start">
        <Icon glyph={Lock} color="muted" size={size.smallIcon} />
        <Stack grow>
          <Text variant="caption" color="muted">
            {t('record.readOnly')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
