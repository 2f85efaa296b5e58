import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, ShowMore } from '@/components';
import { ListCard, Section } from '@/design-system';
import type { LessonRecord } from '@/domain/billing/record';
import { summariseTeaching } from '@/domain/billing/summaries';
import { ExportButton, PeriodFields, RecordRow, useCsvExport } from '@/features/billing';
import { useOpenTab } from '@/navigation';
import { useReport } from '../hooks/useReport';
import { useTeam } from '../hooks/useTeam';
import { StudentFilter, TeacherFilter } from './Filters';
import { TeachingTotals } from './TeachingTotals';

function TeamRecordRow({ record }: { record: LessonRecord }) {
  return <RecordRow record={record} taughtBy={useTeam().nameOf(record.teacherId)} />;
}

interface ReportProps {
  studentId?: string;
  acrossTeachers?: boolean;
}

/** Filters, totals, a chart by month and the records themselves. */
export function Report({ studentId, acrossTeachers }: ReportProps) {
  const { t } = useTranslation('reports');
  const openTab = useOpenTab();
  const { query, scopes, periodChoice, student, teacher } = useReport(studentId);
  const { period } = periodChoice;
  const { exportRecords } = useCsvExport();
  const exportAll = () => exportRecords(t('fileTitle', period), scopes, period);
  const Row = acrossTeachers ? TeamRecordRow : RecordRow;

  return (
    <>
      <PeriodFields choice={periodChoice}>
        {acrossTeachers && <TeacherFilter {...teacher} />}
        <StudentFilter {...student} />
      </PeriodFields>
      <Loaded query={query}>
        {({ totals, page }) =>
          page.rows.length === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.calendar'),
                variant: 'secondary',
                onPress: () => openTab('Calendar'),
              }}
            />
          ) : (
            <>
              <TeachingTotals summary={summariseTeaching(totals, period)} />
              <Section
                title={t('records')}
                action={<ExportButton variant="quiet" run={exportAll} />}
              >
                <ListCard>
                  {page.rows.map((record) => (
                    <Row key={record.id} record={record} />
                  ))}
                </ListCard>
                <ShowMore page={page} />
              </Section>
            </>
          )
        }
      </Loaded>
    </>
  );
}
