import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  IconButton,
  radius,
  shadow,
  size,
  Text,
  themedStyles,
  Touchable,
  useSideways,
  useWideWindow,
} from '@/design-system';
import type { Editor, ExtensionProps } from '@/features/editor';
import { usePageInView, type PageInView } from '../hooks/usePageInView';
import { showPage } from '../showPage';
import { PagesDialog } from './PagesDialog';

/** On a phone, the tool's options open over the navigator's corner. */
function useOptionsInTheWay(editor: Editor) {
  const wide = useWideWindow();
  const sideways = useSideways();
  return useStore(editor.state, ({ optionsOpen }) => optionsOpen && (sideways || !wide));
}

/** Shown while a PDF is in view: which page this is, and the way to any other. */
export function PageNavigator({ board, editor }: Pick<ExtensionProps, 'board' | 'editor'>) {
  const { t } = useTranslation('documents', { keyPrefix: 'navigator' });
  const styles = useStyles();
  const [listed, setListed] = useState<PageInView | null>(null);
  // The list stays open if the view moves off the PDF, as when the device is turned.
  const inView = usePageInView(board.scene, editor) ?? listed;
  const givesWay = useOptionsInTheWay(editor) && !listed;
  if (!inView || givesWay) return null;
  const { pages, index } = inView;

  function goTo(wanted: number) {
    const page = pages[wanted];
    if (page) showPage(editor, page, editor.view.camera.getState().zoom);
  }

  return (
    <View role="toolbar" aria-label={t('title')} style={styles.navigator}>
      <IconButton
        icon={ChevronUp}
        label={t('previous')}
        disabled={index === 0}
        onPress={() => goTo(index - 1)}
      />
      <Touchable
        aria-label={t('position', { page: index + 1, total: pages.length })}
        onPress={() => setListed(inView)}
        style={styles.position}
      >
        <Text variant="label">{`${index + 1} / ${pages.length}`}</Text>
      </Touchable>
      <IconButton
        icon={ChevronDown}
        label={t('next')}
        disabled={index === pages.length - 1}
        onPress={() => goTo(index + 1)}
      />
      {listed && (
        <PagesDialog {...{ board, editor, pages, index, goTo }} onClose={() => setListed(null)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  navigator: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  position: { minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
}));
