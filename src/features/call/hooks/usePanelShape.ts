import { useWindowDimensions } from 'react-native';
import { size, useSideways } from '@/design-system';

/** Room for four rows of tiles between the toolbars. */
const TALL_WINDOW = 700;
const STRIP_WIDTH = 380;

export type PanelShape = ReturnType<typeof usePanelShape>;

/** On a small window the call is a strip, so that most of the board stays in view. */
export function usePanelShape() {
  const { width, height } = useWindowDimensions();
  const compact = width < size.wideWindow || height < TALL_WINDOW;
  const sideways = useSideways();
  return { compact, sideways, width: compact && !sideways ? STRIP_WIDTH : size.sidePanel };
}
