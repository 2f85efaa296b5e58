import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Heading, Row, space, Stack, Text } from '@/design-system';
import type { Call } from '../hooks/useCall';
import { usePanelShape } from '../hooks/usePanelShape';
import type { CallProps } from './callProps';
import { DevicesButton } from './DevicesButton';
import { DeviceToggle } from './DeviceToggle';
import { MicrophoneLevel } from './MicrophoneLevel';
import { DragHandle } from './Movable';
import { OwnTile } from './OwnTile';

interface PreviewProps extends CallProps {
  call: Call;
  /** Who is in the call already. */
  callers: string | null;
}

export function Preview({ board, session, call, callers }: PreviewProps) {
  const { t } = useTranslation('call');
  const { compact, width } = usePanelShape();
  const situation = call.offline ? t('unavailable') : (callers ?? t('preview.private'));

  return (
    <Card floating gap="sm" role="region" aria-label={t('title')} style={[styles.card, { width }]}>
      <DragHandle style={compact ? styles.beside : styles.above}>
        <View style={compact ? styles.smallTile : styles.largeTile}>
          <OwnTile board={board} session={session} />
        </View>
        <Stack gap="none" grow={compact} style={styles.words}>
          <Heading numberOfLines={1}>{t('preview.title')}</Heading>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {situation}
          </Text>
        </Stack>
      </DragHandle>
      <Row gap="xs">
        <DeviceToggle session={session} kind="microphone" />
        <Stack grow style={styles.level}>
          <MicrophoneLevel session={session} />
        </Stack>
        <DeviceToggle session={session} kind="camera" />
        <DevicesButton session={session} />
      </Row>
      <Row>
        <Button variant="quiet" label={t('notNow')} onPress={() => call.send({ type: 'leave' })} />
        <Button
          label={t('join')}
          busy={call.stage === 'joining'}
          disabled={call.offline}
          onPress={() => call.send({ type: 'join' })}
          style={styles.join}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxWidth: '100%', padding: space.sm },
  beside: { flexDirection: 'row', height: 84 },
  above: { gap: space.md },
  smallTile: { width: '34%' },
  largeTile: { height: 160 },
  words: { justifyContent: 'center', paddingLeft: space.sm },
  level: { paddingRight: space.sm },
  join: { flex: 1 },
});
