import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useGoBack } from '@/components';
import { Banner, Button, useWideWindow } from '@/design-system';
import { LINK_PATH } from '@/domain/accounts/links';
import { useSession } from '@/state/session';
import { EntranceForm } from './EntranceForm';
import { NewAccountStep, ProveStep, TapStep, type LinkStepProps } from './linkSteps';

function Step({ signedIn, ...step }: LinkStepProps & { signedIn: boolean }) {
  const { t } = useTranslation('accounts');
  const [disowning, setDisowning] = useState(false);
  if (step.link.account === 'none') return <NewAccountStep {...step} />;
  if (step.link.account === 'confirmed' || signedIn) return <TapStep {...step} />;
  const Keep = step.link.purpose === 'reset' ? TapStep : ProveStep;
  return (
    <>
      {disowning && <Banner message={t('link.disowning')} />}
      {disowning ? <NewAccountStep {...step} disown /> : <Keep {...step} />}
      <Button
        variant="quiet"
        label={t(disowning ? 'link.keepAccount' : 'link.notMine')}
        onPress={() => setDisowning(!disowning)}
      />
    </>
  );
}

/** What a good link offers, and whatever must be asked before it is used. */
export function OpenLink({ code, link, redeem }: LinkStepProps & { code: string }) {
  const { t } = useTranslation('accounts');
  const goBack = useGoBack();
  const session = useSession();
  const [arrivedAs] = useState('email' in session ? session.email : null);
  const inPhoneBrowser = !useWideWindow() && Platform.OS === 'web';
  return (
    <EntranceForm
      title={t(`link.titles.${link.purpose}`, { invitedBy: link.invitedBy ?? '' })}
      intro={t('link.intro', { email: link.email })}
      onBack={goBack}
    >
      {arrivedAs && arrivedAs !== link.email && (
        <Banner message={t('link.switching', { email: arrivedAs })} />
      )}
      <Step link={link} redeem={redeem} signedIn={arrivedAs === link.email} />
      {inPhoneBrowser && (
        <Button
          variant="quiet"
          label={t('link.openApp')}
          onPress={() => Linking.openURL(`${Constants.expoConfig?.scheme}://${LINK_PATH}/${code}`)}
        />
      )}
    </EntranceForm>
  );
}
