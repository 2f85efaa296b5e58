import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Screen } from '@/components';
import { PastDueBanner, PlanCard } from '@/components/PlanCard';
import { Button, Card, Heading, Row, Text } from '@/design-system';
import { managesTeam, runsCentre, seesTeam } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import { Benefits } from '../components/Benefits';
import { CentreDialog } from '../components/CentreDialog';
import { PracticeSwitcher } from '../components/PracticeSwitcher';
import { TeamTools } from '../components/TeamTools';
import { useTeamActions } from '../hooks/useTeamActions';

export default function AdminScreen() {
  const { t } = useTranslation(['organisation', 'common']);
  const staff = useStaff();
  const [editing, setEditing] = useState(false);
  const { isCentre, name, plan } = staff.practice;
  const mayEdit = managesTeam(staff) || (runsCentre(staff) && plan === 'free');
  const edit = () => setEditing(true);

  return (
    <Screen
      title={t(runsCentre(staff) ? 'common:tabs.Admin' : 'common:tabs.Centre')}
      subtitle={isCentre ? name : undefined}
      width="wideColumn"
      actions={
        mayEdit && (
          <HeaderButton variant="secondary" icon={Pencil} label={t('centre.edit')} onPress={edit} />
        )
      }
    >
      <PracticeSwitcher />
      {runsCentre(staff) ? (
        <Administration />
      ) : isCentre ? (
        <Membership />
      ) : (
        <Offer onAccept={edit} />
      )}
      {editing && <CentreDialog onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function Administration() {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const staff = useStaff();
  return (
    <>
      <PastDueBanner />
      {seesTeam(staff) && <TeamTools />}
      <PlanCard>
        <Button
          variant="quiet"
          label={t('plan.details')}
          onPress={() => navigation.navigate('Plan')}
        />
      </PlanCard>
    </>
  );
}

function Membership() {
  const { t } = useTranslation('organisation');
  const { name } = useStaff().practice;
  const { leave, busy } = useTeamActions();
  return (
    <>
      <Card>
        <Heading>{t('membership.title', { name })}</Heading>
        <Text color="muted">{t('membership.message')}</Text>
      </Card>
      <Row>
        <Button variant="quietDanger" label={t('membership.leave')} busy={busy} onPress={leave} />
      </Row>
    </>
  );
}

function Offer({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation('organisation');
  return (
    <>
      <Card gap="lg">
        <Heading variant="title">{t('found.title')}</Heading>
        <Text color="muted">{t('found.message')}</Text>
        <Benefits />
        <Row>
          <Button label={t('found.action')} onPress={onAccept} />
        </Row>
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('found.invited')}
      </Text>
    </>
  );
}
