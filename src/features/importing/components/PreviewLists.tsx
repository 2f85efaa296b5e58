import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LongList } from '@/components';
import { ListRow, Section, Text } from '@/design-system';
import type { NumberedRow, Preview } from '@/domain/importing/preview';
import { Standing } from '@/features/billing';
import { dotted } from '@/services/i18n/dotted';
import { describeRate } from '@/services/i18n/money';

const LONGEST_QUOTE = 80;

interface GroupProps<Row> {
  name: keyof Preview;
  rows: readonly Row[];
  draw: (row: Row) => ReactNode;
}

function Group<Row>({ name, rows, draw }: GroupProps<Row>) {
  const { t } = useTranslation('importing');
  if (rows.length === 0) return null;
  return (
    <Section title={t(`groups.${name}`, { count: rows.length })}>
      <Text color="muted">{t(`hints.${name}`)}</Text>
      <LongList rows={rows} draw={draw} />
    </Section>
  );
}

function StudentRow({ row: { student, parent, rate, currency, openingMinor } }: NumberedRow) {
  const { t } = useTranslation('importing');
  return (
    <ListRow
      title={student.name}
      subtitle={dotted(
        rate && describeRate({ ...rate, currency }),
        student.email,
        parent && t('paidBy', { name: parent.name }),
        parent?.email,
      )}
      trailing={
        openingMinor !== 0 && (
          <Standing amountMinor={openingMinor} currency={currency} variant="label" />
        )
      }
    />
  );
}

export function PreviewLists({ preview }: { preview: Preview }) {
  const { t } = useTranslation('importing');
  const student = (row: NumberedRow) => <StudentRow key={row.number} {...row} />;
  return (
    <>
      <Group
        name="problems"
        rows={preview.problems}
        draw={({ number, problem: { fault, value } }) => (
          <ListRow
            key={number}
            title={t('row', { number })}
            titleColor="danger"
            subtitle={t(`faults.${fault}`, { value: value.slice(0, LONGEST_QUOTE) })}
          />
        )}
      />
      <Group name="new" rows={preview.new} draw={student} />
      <Group name="known" rows={preview.known} draw={student} />
    </>
  );
}
