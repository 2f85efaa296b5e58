import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Tells a finger that holding still has done something, which the finger itself may be hiding. */
export function hapticTick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
