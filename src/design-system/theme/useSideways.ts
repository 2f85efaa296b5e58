import { useWindowDimensions } from 'react-native';
import { useShortWindow } from './useShortWindow';

/** An upright phone is short too while its keyboard is open, but narrower than this. */
const SIDEWAYS_WIDTH = 560;

/** A phone on its side, where what would be stacked goes side by side. */
export function useSideways(): boolean {
  const { width } = useWindowDimensions();
  return useShortWindow() && width >= SIDEWAYS_WIDTH;
}
