import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ErrorBanner, FormText, useGoBack, useGoHome } from '@/components';
import { Button, Heading, typography } from '@/design-system';
import { EntranceForm } from '@/features/auth';
import type { ScreenProps } from '@/navigation';
import { useSession, type Session } from '@/state/session';
import { GuestBoardCard } from '../components/GuestBoardCard';
import { useJoinForm } from '../hooks/useJoinForm';

/** This screen is a visitor's too, so it would otherwise stay after a guest has left. */
function useHomeOnLeaving({ status }: Session): void {
  const goHome = useGoHome();
  const before = useRef(status);
  useEffect(() => {
    if (before.current === 'guest' && status === 'visitor') goHome();
    before.current = status;
  }, [status, goHome]);
}

export default function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('sharing');
  const session = useSession();
  const linkedCode = route.params?.code;
  const form = useJoinForm(linkedCode);
  const goBack = useGoBack();
  const isGuest = session.status === 'guest';
  const isReturning = isGuest && !form.hasJoined;
  useHomeOnLeaving(session);

  return (
    <EntranceForm
      title={t('join.title')}
      onBack={isGuest ? undefined : goBack}
      intro={t(session.status === 'account' ? 'join.subtitleSignedIn' : 'join.subtitle')}
    >
      {isReturning && <GuestBoardCard guest={session} />}
      {isReturning && !linkedCode && <Heading>{t('join.another')}</Heading>}
      <FormText
        form={form}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        autoFocus={!linkedCode && !isGuest}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.code}
      />
      <FormText
        form={form}
        name="displayName"
        label={t('join.name')}
        hint={t('join.nameHint')}
        autoFocus={Boolean(linkedCode) && session.uid === null}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="go"
      />
      <ErrorBanner error={form.failure} />
      <Button
        variant={isReturning ? 'secondary' : 'primary'}
        label={t('join.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </EntranceForm>
  );
}

const styles = StyleSheet.create({
  code: {
    ...typography.heading,
    letterSpacing: 2,
    // A computer's keyboard ignores `autoCapitalize`.
    ...Platform.select({ web: { textTransform: 'uppercase' } }),
  },
});
