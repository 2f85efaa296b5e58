import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { hapticTick } from '@/services/device/hapticTick';

export interface Offset {
  dx: number;
  dy: number;
}

const MOUSE_SLOP = 6;

/**
 * Lets a view that holds a button be dragged: at once by a mouse, and by a finger once `lift` has
 * been called, so that the finger can still scroll.
 */
export function useDrag(onDrop: (offset: Offset) => void, onLifted: (lifted: boolean) => void) {
  const origin = useRef({ pageX: 0, pageY: 0 });
  const mouseId = useRef<number | null>(null);
  const [offset, setOffset] = useState<Offset | null>(null);
  const lifted = offset !== null;
  useEffect(() => {
    if (!lifted) return;
    onLifted(true);
    return () => onLifted(false);
  }, [lifted, onLifted]);

  const offsetOf = ({ nativeEvent }: GestureResponderEvent): Offset => ({
    dx: nativeEvent.pageX - origin.current.pageX,
    dy: nativeEvent.pageY - origin.current.pageY,
  });
  const putDown = () => setOffset(null);

  function holdMouseOn(view: unknown) {
    if (mouseId.current !== null) (view as Element).setPointerCapture(mouseId.current);
  }

  const handlers: ViewProps = {
    onPointerDown({ target, nativeEvent: { pointerType, pointerId } }) {
      mouseId.current = pointerType === 'mouse' ? pointerId : null;
      // A quick mouse would otherwise have left the view before its first move is heard.
      holdMouseOn(target);
    },
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const { dx, dy } = offsetOf(event);
      return lifted || (mouseId.current !== null && Math.hypot(dx, dy) > MOUSE_SLOP);
    },
    // Takes the mouse from the button, so that letting go is no click on it.
    onResponderGrant: ({ currentTarget }) => holdMouseOn(currentTarget),
    onResponderMove: (event) => setOffset(offsetOf(event)),
    onResponderTerminationRequest: () => false,
    onResponderRelease(event) {
      putDown();
      onDrop(offsetOf(event));
    },
    onResponderTerminate: putDown,
    onTouchEnd: putDown,
    onTouchCancel: putDown,
    onPointerUp: putDown,
  };

  function lift() {
    hapticTick();
    setOffset({ dx: 0, dy: 0 });
  }

  return { offset, handlers, lift };
}
