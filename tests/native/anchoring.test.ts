import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useAnchoring } from '@/components/overlays/useAnchoring';

function anchoredIn(window, { left, top, width }) {
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
  const box = { left, top, width, bottom: top + 44 };
  const anchor = { current: { getBoundingClientRect: () => box } };
  return renderHook(() => useAnchoring(anchor)).result.current;
}

test.each([
  [
    'under a button in the corner, inside the window',
    { left: 1124, top: 20, width: 44 },
    { frame: { flexDirection: 'column' }, spacer: { height: 64 }, panel: { marginLeft: 848 } },
  ],
  [
    'over a low button',
    { left: 578, top: 760, width: 44 },
    { frame: { flexDirection: 'column-reverse' }, spacer: { height: 60 } },
  ],
  [
    'as wide as its field',
    { left: 200, top: 400, width: 500 },
    { panel: { marginLeft: 200, maxWidth: 500 } },
  ],
])('on a tablet a menu opens %s', (_where, box, styles) => {
  expect(anchoredIn({ width: 1180, height: 820 }, box)).toMatchObject(styles);
});

test.each([
  { width: 390, height: 844 },
  { width: 844, height: 390 },
])('on a phone of $width by $height a menu stays a sheet', (window) => {
  expect(anchoredIn(window, { left: 20, top: 20, width: 44 })).toBeNull();
});
