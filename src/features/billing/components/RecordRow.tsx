import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Text } from '@/design-system';
import { isVoid, type LessonRecord } from '@/domain/billing/record';
import { dotted } from '@/services/i18n/dotted';
import { money } from '@/services/i18n/money';
import { useDateFormats } from '@/state/session';
import { useContactName } from '../hooks/useContactName';

interface RecordRowProps {
  record: LessonRecord;
  taughtBy?: string;
  /** For a row in a dialog, which has to close as the record opens. */
  onOpen?: (recordId: string) => void;
}

export function RecordRow({ record, taughtBy, onOpen }: RecordRowProps) {
  const { id, attendance, amountMinor, currency, startedAt } = record;
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const formats = useDateFormats();
  const name = useContactName(record.studentId) ?? ' ';
  const absence = attendance !== 'present' && t(`attendance.${attendance}`);

  return (
    <ListRow
      title={name}
      subtitle={dotted(
        `${formats.date(startedAt)}, ${formats.time(startedAt)}`,
        isVoid(record.outcome)
          ? t('notHeld')
          : dotted(t('shortMinutes', { minutes: record.actualMinutes }), absence),
        taughtBy,
      )}
      leading={<Avatar name={name} />}
      trailing={
        currency && amountMinor > 0 ? (
          <Text variant="strong">{money(amountMinor, currency)}</Text>
        ) : (
          <Text color="muted">{t('noCharge')}</Text>
        )
      }
      onPress={() => (onOpen ? onOpen(id) : navigation.navigate('Record', { recordId: id }))}
    />
  );
}
