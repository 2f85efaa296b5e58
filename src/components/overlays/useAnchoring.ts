import { useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type View, type ViewStyle } from 'react-native';
import { space, useScaledWidth, useShortWindow, useWideWindow } from '@/design-system';
import { clamp } from '@/domain/numbers';

export type Anchor = RefObject<View | null>;

const LEAST_WIDTH = 320;
const OPENS_UPWARDS_FROM = 0.6;
const SETTLED_MS = 300;

function useBoxOf(anchor: Anchor | undefined) {
  const window = useWindowDimensions();
  const [box, setBox] = useState<DOMRect>();
  useLayoutEffect(() => {
    if (!anchor) return;
    const measure = () => setBox(anchor.current?.getBoundingClientRect());
    measure();
    // A grid reflows after its window has, and a dialog moves as the keyboard goes.
    const timer = setTimeout(measure, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [anchor, window]);
  return anchor && box;
}

/**
 * The styles that put a panel under its anchor, or over a low one. The spacer gives way before the
 * panel has to scroll. Null in a phone's window.
 */
export function useAnchoring(anchor: Anchor | undefined) {
  const window = useWindowDimensions();
  const [wide, short] = [useWideWindow(), useShortWindow()];
  const leastWidth = useScaledWidth(LEAST_WIDTH);
  const box = useBoxOf(wide && !short ? anchor : undefined);
  if (!box) return null;

  const width = Math.max(leastWidth, box.width);
  const centred = box.left + (box.width - width) / 2;
  const upwards = box.top > window.height * OPENS_UPWARDS_FROM;
  return {
    frame: {
      flexDirection: upwards ? 'column-reverse' : 'column',
      alignItems: 'flex-start',
      justifyContent: 'flex-start',
    },
    spacer: { flexShrink: 1, height: upwards ? window.height - box.top : box.bottom },
    panel: {
      flexShrink: 0,
      maxWidth: width,
      maxHeight: '75%',
      marginLeft: clamp(centred, space.md, window.width - width - space.md),
      [upwards ? 'marginBottom' : 'marginTop']: space.sm,
    },
  } satisfies Record<string, ViewStyle>;
}
