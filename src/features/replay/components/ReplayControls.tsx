import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner, Select } from '@/components';
import { Button, Row, Stack, Text, useCell } from '@/design-system';
import type { Timeline } from '@/domain/replay/timeline';
import type { ExtensionProps } from '@/features/editor';
import { useLiveDocument } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import { usePlayback } from '../hooks/usePlayback';
import { useRewind } from '../hooks/useRewind';
import { useWriters } from '../hooks/useWriters';
import { Transport } from './Transport';

const SPANS = ['lesson', 'all'] as const;
const EVERYONE = '';

interface ReplayControlsProps extends ExtensionProps {
  timeline: Timeline;
  mayRewind: boolean;
  onClose: () => void;
}

export function ReplayControls(props: ReplayControlsProps) {
  const { board, editor, lessonId, timeline, mayRewind, onClose } = props;
  const { t } = useTranslation('replay');
  const [whose, setWhose] = useState(EVERYONE);
  const [span, setSpan] = useState<(typeof SPANS)[number]>('lesson');
  const people = [{ value: EVERYONE, label: t('everyone') }, ...useWriters(board, timeline)];

  const lesson = useLiveDocument(lessonId ? lessonById(lessonId) : null).data;
  const startedAt = lesson?.startedAt?.getTime() ?? 0;
  const hasEarlierSteps = (timeline.steps[0]?.time ?? Infinity) < startedAt;
  const player = usePlayback(editor, timeline, whose || null, span === 'lesson' ? startedAt : 0);

  const rewinding = useRewind(board, editor, onClose);
  const { rewind } = player;
  const name = people.find(({ value }) => value === whose)?.label ?? '';
  const field = useCell(120, 100);

  return (
    <>
      <ErrorBanner error={rewinding.error} />
      <Row wrap>
        <Stack style={useCell(260)}>
          {player.steps.length > 0 ? (
            <Transport player={player} />
          ) : (
            <Text color="muted">{t('empty')}</Text>
          )}
        </Stack>
        <Row wrap style={useCell(340)}>
          <Stack style={field}>
            <Select
              hideLabel
              label={t('whose')}
              choices={people}
              value={whose}
              onChange={setWhose}
            />
          </Stack>
          {hasEarlierSteps && (
            <Stack style={field}>
              <Select
                hideLabel
                label={t('span')}
                choices={SPANS.map((value) => ({ value, label: t(`spans.${value}`) }))}
                value={span}
                onChange={setSpan}
              />
            </Stack>
          )}
          {mayRewind && (
            <Button
              variant="secondary"
              label={t(whose ? 'rewind.action' : 'restore.action')}
              disabled={!rewind || player.playing}
              busy={rewinding.isPending}
              onPress={() => rewind && rewinding.mutate({ rewind, name })}
              style={styles.action}
            />
          )}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
