import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Stack, Text } from '@/design-system';
import { useDateFormats } from '@/state/session';
import type { usePlayback } from '../hooks/usePlayback';
import { Scrubber } from './Scrubber';

export function Transport({ player }: { player: ReturnType<typeof usePlayback> }) {
  const { t } = useTranslation('replay');
  const formats = useDateFormats();
  const { position, steps, playing } = player;
  const total = steps.length;
  const last = steps[position - 1];
  const count = t('position', { position, total });
  const moment = last ? formats.dayAndTime(new Date(last.time)) : t('start');

  return (
    <Stack gap="none">
      <Row>
        <Row gap="none">
          <IconButton
            icon={StepBack}
            label={t('back')}
            disabled={position === 0}
            onPress={() => player.step(-1)}
          />
          <IconButton
            variant="primary"
            icon={playing ? Pause : Play}
            label={t(playing ? 'pause' : 'play')}
            onPress={player.togglePlay}
          />
          <IconButton
            icon={StepForward}
            label={t('forward')}
            disabled={position === total}
            onPress={() => player.step(1)}
          />
        </Row>
        <Scrubber
          label={t('scrubber')}
          valueText={`${count}, ${moment}`}
          position={position}
          total={total}
          onSeek={player.seek}
        />
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="muted">
          {count}
        </Text>
        <Text variant="caption" color="muted">
          {moment}
        </Text>
      </Row>
    </Stack>
  );
}
