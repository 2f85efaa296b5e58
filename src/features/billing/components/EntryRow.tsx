import Banknote from 'lucide-react-native/icons/banknote';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Stack, Text, useWideWindow } from '@/design-system';
import type { Entry } from '@/domain/billing/ledger';
import { dotted } from '@/services/i18n/dotted';
import { describeBalance, signedMoney } from '@/services/i18n/money';
import { useContactName } from '../hooks/useContactName';
import { entryLabel, ledgerDate } from '../wording';

const LOOKS = {
  charge: { icon: GraduationCap, tone: 'neutral' },
  payment: { icon: Banknote, tone: 'positive' },
  adjustment: { icon: Scale, tone: 'attention' },
} as const;

interface EntryRowProps {
  entry: Entry;
  /** The balance after it. */
  totalMinor?: number;
  reversed?: boolean;
  /** For a list across accounts. */
  namesPayer?: boolean;
  onOpenRecord?: (recordId: string) => void;
  action?: ReactNode;
}

export function EntryRow(props: EntryRowProps) {
  const { entry, totalMinor, reversed, namesPayer, onOpenRecord, action } = props;
  const { amountMinor, currency, minutes, lessonRecordId: recordId } = entry;
  const { t } = useTranslation('billing');
  const name = useContactName(entry.studentId ?? (namesPayer ? entry.accountId : null));

  return (
    <ListRow
      title={dotted(entryLabel(entry), name)}
      subtitle={dotted(
        ledgerDate(entry.date),
        minutes !== null && t('shortMinutes', { minutes }),
        entry.note,
        reversed && t('entry.reversed'),
      )}
      leading={useWideWindow() && <Avatar {...LOOKS[entry.kind]} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" color={amountMinor > 0 ? 'primary' : 'text'}>
            {signedMoney(amountMinor, currency)}
          </Text>
          {totalMinor !== undefined && (
            <Text variant="caption" color="muted">
              {describeBalance(totalMinor, currency)}
            </Text>
          )}
        </Stack>
      }
      onPress={recordId && onOpenRecord ? () => onOpenRecord(recordId) : undefined}
      action={action}
    />
  );
}
