import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, size, space } from '@/design-system';
import type { Entry } from '@/domain/billing/ledger';
import { money } from '@/services/i18n/money';
import { ledgerDate } from '../wording';
import { ReversalDialog } from './ReversalDialog';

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
