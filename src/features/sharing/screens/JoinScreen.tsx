import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner, FormText, Screen } from '@/components';
import { Button, Stack, typography } from '@/design-system';
import type { ScreenProps } from '@/navigation';
import { useSession } from '@/state/session';
import { GuestBoardCard } from '../components/GuestBoardCard';
import { useJoinForm } from '../hooks/useJoinForm';

export default function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('sharing');
  const session = useSession();
  const linkedCode = route.params?.code;
  const form = useJoinForm(linkedCode);
  const isGuest = session.status === 'guest';

  return (
    <Screen
      width="formColumn"
      title={t('join.title')}
      subtitle={t(session.status === 'account' ? 'join.subtitleSignedIn' : 'join.subtitle')}
    >
      {isGuest && !form.busy && <GuestBoardCard guest={session} />}
      <Stack gap="lg">
        <FormText
          form={form}
          name="code"
          label={t('join.code')}
          placeholder={t('join.codeExample')}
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
          variant={isGuest && !form.busy ? 'secondary' : 'primary'}
          label={t('join.submit')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { ...typography.heading, letterSpacing: 2 } });
