import { Platform } from 'react-native';

/**
 * Milliseconds a frame for filling gaps in view. A browser shows nothing until the frame is done, so
 * there a late frame is better than a blank one. A phone's camera moves on whatever JavaScript does,
 * and the same thread has to answer the pen.
 */
export const URGENT_MS = Platform.OS === 'web' ? 250 : 6;
