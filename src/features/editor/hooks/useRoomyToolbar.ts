import { useWindowDimensions } from 'react-native';
import { useWideWindow } from '@/design-system';

/** A phone on its side is wide, but too short for two rows of controls. */
const SHORTEST_WINDOW = 500;

export function useRoomyToolbar(): boolean {
  const { height } = useWindowDimensions();
  return useWideWindow() && height >= SHORTEST_WINDOW;
}
