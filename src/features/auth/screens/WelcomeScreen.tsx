import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Heading, Row, Stack, Text, useWideWindow } from '@/design-system';
import type { ScreenProps } from '@/navigation';
import { Brand } from '../components/Brand';
import { EntranceLayout } from '../components/EntranceLayout';
import { OtherWayIn } from '../components/OtherWayIn';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('accounts');
  const wide = useWideWindow();
  return (
    <EntranceLayout alwaysPictured>
      <Stack gap={wide ? 'lg' : 'md'}>
        <Brand />
        <Heading level={1} variant="display" style={wide && styles.headline}>
          {t('welcome.headline')}
        </Heading>
        <Text color="muted">{t('welcome.pitch')}</Text>
      </Stack>
      <Stack gap="sm">
        <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Row wrap>
          <Button
            variant="secondary"
            icon={wide ? KeyRound : undefined}
            label={t('welcome.join')}
            onPress={() => navigation.navigate('Join')}
            style={styles.half}
          />
          <Button
            variant="secondary"
            icon={wide ? PenLine : undefined}
            label={t('welcome.offline')}
            onPress={() => navigation.navigate('LocalProjects')}
            style={styles.half}
          />
        </Row>
        <OtherWayIn to="SignUp" />
      </Stack>
    </EntranceLayout>
  );
}

const styles = StyleSheet.create({
  headline: { fontSize: 44, lineHeight: 50 },
  half: { flexGrow: 1 },
});
