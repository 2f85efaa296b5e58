import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { PlanCard } from '@/components/PlanCard';
import { AdminsOnly } from '@/components/TeamGate';
import { Button, Card, Section, Text } from '@/design-system';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { showError, showToast } from '@/state/toast';
import { Benefits } from '../components/Benefits';

export default function PlanScreen() {
  const { t } = useTranslation('organisation');
  const { planBilling } = useServices();
  const { practice } = useStaff();
  const checking = useMutation({
    mutationFn: () => planBilling.getPlanStatus(practice.id),
    onSuccess: (status) =>
      showToast(t('plan.checked', { status: t(`plan.status.${status ?? 'free'}`) })),
    onError: showError,
  });

  return (
    <Screen title={t('plan.title')}>
      <AdminsOnly>
        <PlanCard>
          <Button
            variant="quiet"
            label={t('plan.check')}
            busy={checking.isPending}
            onPress={() => checking.mutate()}
          />
        </PlanCard>
        <Section title={t('plan.includes')}>
          <Card gap="lg">
            <Benefits />
            <Text color="muted">{t('plan.alwaysFree')}</Text>
          </Card>
        </Section>
      </AdminsOnly>
    </Screen>
  );
}
