import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Card, Heading, Row, Text, type Tone } from '@/design-system';
import { planStateOf, type PlanState } from '@/domain/organisation/practice';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { showError } from '@/state/toast';

const TONES: Record<PlanState, Tone> = {
  free: 'neutral',
  active: 'positive',
  past_due: 'attention',
  cancelled: 'danger',
};

function ManagePlanButton({ variant }: { variant: 'primary' | 'secondary' | 'quiet' }) {
  const { t } = useTranslation('organisation');
  const { planBilling } = useServices();
  const { practice } = useStaff();
  const bought = practice.plan === 'organisation';
  const opening = useMutation({
    mutationFn: () => planBilling[bought ? 'manage' : 'startPurchase'](practice.id),
    onError: showError,
  });
  return (
    <Button
      variant={variant}
      label={t(bought ? 'plan.manage' : 'plan.start')}
      busy={opening.isPending}
      onPress={() => opening.mutate()}
    />
  );
}

/** The plan's status and the way to change it. `children` are further buttons. */
export function PlanCard({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('organisation');
  const state = planStateOf(useStaff().practice);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>{t('plan.name')}</Heading>
        <Badge tone={TONES[state]} label={t(`plan.status.${state}`)} />
      </Row>
      <Text color="muted">{t(`plan.about.${state}`)}</Text>
      <Row wrap>
        <ManagePlanButton variant={state === 'active' ? 'secondary' : 'primary'} />
        {children}
      </Row>
    </Card>
  );
}

export function PastDueBanner() {
  const { t } = useTranslation('organisation');
  if (planStateOf(useStaff().practice) !== 'past_due') return null;
  return (
    <Banner message={t('plan.about.past_due')}>
      <ManagePlanButton variant="quiet" />
    </Banner>
  );
}
