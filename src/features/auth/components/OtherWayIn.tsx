import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/design-system';

/** The line at the foot of a screen that leads to signing up, or back to signing in. */
export function OtherWayIn({ to }: { to: 'SignIn' | 'SignUp' }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  // The two forms take each other's place, so that Back always leaves both.
  const open = useRoute().name === 'Welcome' ? StackActions.push : StackActions.replace;
  return (
    <Row wrap gap="none" justify="center">
      <Text color="muted">{t(`otherWay.${to}.question`)}</Text>
      <Button
        variant="quiet"
        label={t(`otherWay.${to}.action`)}
        onPress={() => navigation.dispatch(open(to))}
      />
    </Row>
  );
}
