import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { TeamGate } from '@/components/TeamGate';
import { Report } from '../components/Report';

export default function HistoryScreen() {
  const { t } = useTranslation('reports');
  return (
    <Screen title={t('history.title')} subtitle={t('history.subtitle')} width="wideColumn">
      <TeamGate>
        <Report acrossTeachers />
      </TeamGate>
    </Screen>
  );
}
