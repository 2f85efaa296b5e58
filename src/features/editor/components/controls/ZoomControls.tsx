import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, radius, size, space, Text, Touchable } from '@/design-system';
import { useEditor } from '../../hooks/useEditor';
import { zoomIn, zoomOut, zoomToActualSize, zoomToFit } from '../../model/commands';
import { Pill } from './Pill';

const STEPS_WIDTH = 1080;

function ZoomLevel() {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  // Following every frame of a pinch would repaint the toolbars each time.
  const percent = useStore(editor.view.rested, ({ zoom }) => Math.round(zoom * 100));
  return (
    <Touchable
      aria-label={t('zoom.level', { percent })}
      onPress={() => zoomToActualSize(editor)}
      style={styles.level}
    >
      <Text variant="label" align="center">
        {t('zoom.percent', { percent })}
      </Text>
    </Touchable>
  );
}

/** `brief` has room only for Zoom to fit. */
export function ZoomControls({ brief }: { brief?: boolean }) {
  const { t } = useTranslation('editor');
  const withSteps = useWindowDimensions().width >= STEPS_WIDTH;
  const editor = useEditor();
  return (
    <Pill role="toolbar" aria-label={t('zoom.title')}>
      {withSteps && (
        <IconButton icon={Minus} label={t('zoom.out')} onPress={() => zoomOut(editor)} />
      )}
      {!brief && <ZoomLevel />}
      {withSteps && <IconButton icon={Plus} label={t('zoom.in')} onPress={() => zoomIn(editor)} />}
      <IconButton icon={Scan} label={t('zoom.fit')} onPress={() => zoomToFit(editor)} />
    </Pill>
  );
}

const styles = StyleSheet.create({
  level: {
    minWidth: size.target + space.md,
    height: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
