import { useShortWindow, useWideWindow } from '@/design-system';

/** A phone on its side is wide, but too short for two rows of controls. */
export function useRoomyToolbar(): boolean {
  const short = useShortWindow();
  return useWideWindow() && !short;
}
