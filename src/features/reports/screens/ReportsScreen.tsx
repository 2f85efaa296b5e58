import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useOptionalStaff } from '@/state/session';
import { Report } from '../components/Report';

/** The Reports tab, and the same screen opened for one student. */
export default function ReportsScreen({ route }: { route?: { params?: { studentId?: string } } }) {
  const { t } = useTranslation('reports');
  const studentId = route?.params?.studentId;
  return (
    <Screen title={t('title')} width="wideColumn">
      <Report key={useOptionalStaff()?.practice.id} studentId={studentId} />
    </Screen>
  );
}
