import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { runsCentre, seesTeam } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import { EmptyState } from './EmptyState';
import { PastDueBanner, PlanCard } from './PlanCard';

export function AdminsOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation('organisation');
  if (runsCentre(useStaff())) return children;
  return <EmptyState icon={Lock} title={t('adminsOnly.title')} message={t('adminsOnly.message')} />;
}

/** Goes inside a `Screen`. Shows a team tool only while the plan opens it, and otherwise why not. */
export function TeamGate({ children }: { children: ReactNode }) {
  const staff = useStaff();
  return (
    <AdminsOnly>
      <PastDueBanner />
      {seesTeam(staff) ? children : <PlanCard />}
    </AdminsOnly>
  );
}
