import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 500;

/** Such as a phone on its side. */
export function useShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
