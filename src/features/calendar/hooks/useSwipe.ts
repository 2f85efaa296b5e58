import { useMemo } from 'react';
import { PanResponder } from 'react-native';

const CLAIMS_AFTER = 16;
const TURNS_AFTER = 56;

/** Handlers for a view that turns to the next or the previous period when swiped sideways. */
export function useSwipe(step: (steps: number) => void) {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(CLAIMS_AFTER, 2 * Math.abs(dy)),
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > TURNS_AFTER) step(-Math.sign(dx));
        },
      }).panHandlers,
    [step],
  );
}
