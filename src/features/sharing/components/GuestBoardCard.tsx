import { useNavigation } from '@react-navigation/native';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { ButtonGroup } from '@/components';
import { Avatar, Button, Card, Heading, Row, Stack, Text } from '@/design-system';
import { useGuestBoard } from '../hooks/useGuestBoard';

export function GuestBoardCard({ guest }: { guest: { uid: string; boardId: string } }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { title, leave, isLeaving } = useGuestBoard(guest);
  const open = () => navigation.navigate('Board', { boardId: guest.boardId });
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar icon={Presentation} />
        <Stack grow gap="none">
          <Heading numberOfLines={2}>{title ?? t('returning.title')}</Heading>
          <Text variant="caption" color="muted">
            {t('returning.subtitle')}
          </Text>
        </Stack>
      </Row>
      <ButtonGroup>
        <Button label={t('returning.open')} onPress={open} />
        <Button
          variant="quietDanger"
          label={t('returning.leave')}
          busy={isLeaving}
          onPress={leave}
        />
      </ButtonGroup>
    </Card>
  );
}
