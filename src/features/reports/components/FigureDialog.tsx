import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Loaded, ShowMore, usePagedLists } from '@/components';
import { Stack, Text } from '@/design-system';
import { wholeMonths } from '@/domain/billing/period';
import { NO_TEACHER } from '@/domain/billing/totals';
import { EntryRow, ledgerDate, RecordRow } from '@/features/billing';
import { entriesIn, recordsIn } from '@/services/api/billing.api';
import type { ListSource } from '@/services/firebase/database';
import { dotted } from '@/services/i18n/dotted';
import { useStaff } from '@/state/session';
import type { FigurePlace } from '../figures';
import { useTeam } from '../hooks/useTeam';

function Rows<Row>({ source, draw }: { source: ListSource<Row>; draw: (row: Row) => ReactNode }) {
  const { t } = useTranslation('reports');
  return (
    <Loaded query={usePagedLists([source])}>
      {(page) => (
        <Stack gap="none">
          {page.rows.length === 0 && <Text color="muted">{t('transactions.noEntries')}</Text>}
          {page.rows.map(draw)}
          <ShowMore page={page} />
        </Stack>
      )}
    </Loaded>
  );
}

interface FigureDialogProps {
  place: FigurePlace;
  currency: string;
  onClose: () => void;
}

/** The entries that a figure adds up or, for hours, the records. */
export function FigureDialog({ place, currency, onClose }: FigureDialogProps) {
  const { figure, month, teacherId } = place;
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const practiceId = useStaff().practice.id;
  const { nameOf } = useTeam();
  const period = wholeMonths(month);
  const ledger = { practiceId, currency, teacherId: teacherId === NO_TEACHER ? null : teacherId };

  function openRecord(recordId: string) {
    onClose();
    navigation.navigate('Record', { recordId });
  }

  return (
    <Dialog
      title={dotted(
        t(`figures.${figure}`),
        ledgerDate(month, 'month'),
        teacherId && nameOf(teacherId),
      )}
      onClose={onClose}
    >
      {figure === 'minutes' ? (
        <Rows
          source={recordsIn({ practiceId, teacherId }, period)}
          draw={(record) => <RecordRow key={record.id} record={record} onOpen={openRecord} />}
        />
      ) : (
        <Rows
          source={entriesIn({ ...ledger, kind: figure }, period)}
          draw={(entry) => (
            <EntryRow key={entry.id} entry={entry} namesPayer onOpenRecord={openRecord} />
          )}
        />
      )}
    </Dialog>
  );
}
