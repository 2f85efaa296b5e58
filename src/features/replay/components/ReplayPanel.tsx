import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components';
import { lazyPanel } from '@/components/overlays/lazyPanel';
import {
  Button,
  Card,
  IconButton,
  Row,
  size,
  space,
  Stack,
  Text,
  useSideways,
} from '@/design-system';
import { Scene } from '@/domain/board';
import type { ExtensionProps } from '@/features/editor';
import { useDateFormats } from '@/state/session';
import { useTimeline } from '../hooks/useTimeline';
import { PastBoard } from './PastBoard';

const ReplayControls = lazyPanel(async () => (await import('./ReplayControls')).ReplayControls);

interface ReplayPanelProps extends ExtensionProps {
  /** Shows the board as it stood at this time, and nothing later. */
  asOf: number | undefined;
  mayReplay: boolean;
  mayRewind: boolean;
  onClose: () => void;
}

export function ReplayPanel({ asOf, mayReplay, ...props }: ReplayPanelProps) {
  const { board, editor, onClose } = props;
  const { t } = useTranslation(['replay', 'common']);
  const formats = useDateFormats();
  const { data: timeline, error, isFetching, refetch } = useTimeline(board, asOf);
  const title = asOf ? t('asItStood', { moment: formats.dayAndTime(new Date(asOf)) }) : t('title');
  const Player = mayReplay ? ReplayControls : PastBoard;
  const sideways = useSideways();
  // On a phone on its side it is one strip, or it would cover all that it replays.
  const isStrip = sideways && !asOf;
  const close = <IconButton icon={X} label={t(asOf ? 'toPresent' : 'close')} onPress={onClose} />;

  useLayoutEffect(() => {
    // Until the history arrives, today's board must not pass for an earlier one.
    editor.showScene(asOf ? new Scene() : board.scene);
    return () => editor.showScene(null);
  }, [editor, board, asOf]);

  return (
    <Card
      floating
      gap="sm"
      role="region"
      aria-label={t('title')}
      style={[styles.panel, sideways && styles.across, isStrip && styles.strip]}
    >
      {isStrip ? (
        close
      ) : (
        <Row style={styles.titleRow}>
          <Stack grow>
            <Text variant="strong">{title}</Text>
          </Stack>
          {close}
        </Row>
      )}
      <Stack gap="sm" grow={isStrip}>
        {isFetching && (
          <Text role="status" color="muted">
            {t('loading')}
          </Text>
        )}
        <ErrorBanner error={error}>
          <Button variant="quietDanger" label={t('common:retry')} onPress={() => refetch()} />
        </ErrorBanner>
        {timeline && <Player {...props} timeline={timeline} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.formColumn + 2 * space.huge,
    padding: space.lg,
  },
  across: { maxWidth: '100%', paddingVertical: space.sm },
  strip: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  titleRow: { margin: -space.sm, marginLeft: 0 },
});
