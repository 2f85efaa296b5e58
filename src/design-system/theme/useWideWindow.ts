import { useWindowDimensions } from 'react-native';
import { size } from '../tokens/metrics';

export function useWideWindow(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
