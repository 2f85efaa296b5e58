import { useWindowDimensions } from 'react-native';
import { size } from '@/design-system';

/** Room for four rows of tiles between the toolbars. */
const TALL_WINDOW = 700;

/** On a small window the call is a strip, so that most of the board stays in view. */
export function usePanelShape() {
  const { width, height } = useWindowDimensions();
  const compact = width < size.wideWindow || height < TALL_WINDOW;
  return { compact, width: compact ? 380 : 272 };
}
