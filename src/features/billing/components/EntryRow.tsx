import Banknote from 'lucide-react-native/icons/banknote';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Scale from 'lucide-react-native/icons/scale';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  IconButton,
  ListRow,
  size,
  space,
  Stack,
  Text,
  useWideWindow,
} from '@/design-system';
import type { Entry } from '@/domain/billing/ledger';
import { dotted } from '@/services/i18n/dotted';
import { describeBalance, money, signedMoney } from '@/services/i18n/money';
import { useContactName } from '../hooks/useContactName';
import { entryLabel, ledgerDate } from '../wording';
import { ReversalDialog } from './ReversalDialog';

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

/** Keeps its place when there is nothing to reverse, so that the amounts stay in a column. */
export function ReverseButton({ entry, reversed }: { entry: Entry; reversed: boolean }) {
  const { t } = useTranslation('billing');
  const [reversing, setReversing] = useState(false);
  const label = t('reversal.of', {
    action: t(`reversal.${entry.kind}`),
    amount: money(Math.abs(entry.amountMinor), entry.currency),
    date: ledgerDate(entry.date),
  });
  return (
    <View style={styles.slot}>
      {!reversed && !entry.reversesId && (
        <IconButton variant="quiet" icon={Undo} label={label} onPress={() => setReversing(true)} />
      )}
      {reversing && <ReversalDialog entry={entry} onClose={() => setReversing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { width: size.target, marginRight: -space.sm } });
