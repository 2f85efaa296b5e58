import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/components/useNow';
import { Banner, Button, Row, space } from '@/design-system';
import { carryOnWithoutCall } from '@/domain/call/contracts';
import { emptyDeadline, LONGEST_EMPTY_MS } from '@/domain/call/liveLesson';
import { lastHeartbeatOf } from '@/services/api/call.api';
import { useLiveDocument, useLiveList, useServerCall } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import type { OpenBoard } from '@/services/sync';
import { showError, showToast } from '@/state/toast';
import { Clock } from './Clock';

interface EmptyCallBannerProps {
  board: OpenBoard;
  lessonId: string;
  /** A teacher who is about to join needs no warning until time runs short. */
  previewing: boolean;
}

/** For the teacher: how long until the sweep ends a lesson whose call is empty. */
export function EmptyCallBanner({ board, lessonId, previewing }: EmptyCallBannerProps) {
  const { t } = useTranslation('call');
  const { data: lesson } = useLiveDocument(lessonById(lessonId));
  const { data: heartbeats } = useLiveList(lastHeartbeatOf(board.place.id));
  const carryOn = useServerCall(carryOnWithoutCall);
  useNow();
  if (!lesson?.startedAt || !heartbeats) return null;

  const deadline = emptyDeadline(lesson.startedAt, heartbeats[0]?.to);
  const timeLeft = () => deadline.getTime() - board.now();
  if (previewing && timeLeft() > LONGEST_EMPTY_MS / 2) return null;

  const outcomes = { onSuccess: () => showToast(t('countdown.carried')), onError: showError };
  return (
    <Banner icon={Hourglass} message={t('countdown.message')}>
      <Row style={styles.actions}>
        <Clock read={timeLeft} />
        <Button
          variant="quiet"
          label={t('countdown.carryOn')}
          busy={carryOn.isPending}
          onPress={() => carryOn.mutate({ lessonId }, outcomes)}
          style={styles.button}
        />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, paddingLeft: space.md },
  button: { flexShrink: 1 },
});
