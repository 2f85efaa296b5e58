import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import { CaptureStage } from '@/components/CaptureStage';
import { Scene } from '@/domain/board';
import { pngOf } from '@/services/exports/pngOf';
import { strokeElement } from '../../support/board';
import { pictureElement, pixelsOf, redImage } from '../../support/library';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/services/documents', () => ({
  embeddedPicture: async () => 'data:image/png;base64,',
}));

const findStage = () =>
  screen.findByTestId('capture-stage', { includeHiddenElements: true }, { timeout: 60_000 });

async function startExport(elements, maxX, maxY) {
  captureRef.mockReset();
  render(<CaptureStage />);
  const outcome = jest.fn();
  await act(async () => {
    const framing = { box: { minX: 0, minY: 0, maxX, maxY }, scale: 2 };
    pngOf({ scene: new Scene(elements) }, framing).then(outcome, outcome);
  });
  return async () => {
    await waitFor(() => expect(outcome).toHaveBeenCalled(), { timeout: 60_000 });
    return outcome.mock.calls[0][0];
  };
}

const plainPng = (width, height, shade) =>
  PNG.sync.write(
    { width, height, data: Buffer.alloc(width * height * 4, shade) },
    { filterType: 0 },
  );

/** Lays the waiting strip out, and answers its capture with one shade of grey. */
async function captureStrip(shade) {
  const stage = await findStage();
  const { width, height } = StyleSheet.flatten(stage.props.style);
  const pixels = [width, height].map((points) => Math.round(points * PixelRatio.get()));
  const paths = screen.UNSAFE_queryAllByType(Path).length;
  captureRef.mockClear().mockResolvedValue(plainPng(...pixels, shade).toString('base64'));
  fireEvent(stage, 'layout');
  await waitFor(() => expect(captureRef).toHaveBeenCalled(), { timeout: 60_000 });
  return { pixels, paths };
}

test('a large PNG is captured in strips, each holding only its own strokes', async () => {
  const dotAt = (y) => strokeElement({ points: [[10, y, 0.5]] });
  const outcome = await startExport([dotAt(10), dotAt(20), dotAt(1510)], 1000, 1520);

  expect(await captureStrip(50)).toEqual({ pixels: [2000, 3000], paths: 2 });
  expect(await captureStrip(200)).toEqual({ pixels: [2000, 40], paths: 1 });
  const png = pixelsOf(await outcome());
  expect(png).toMatchObject({ width: 2000, height: 3040 });
  expect([png.at(0, 2999)[0], png.at(0, 3000)[0]]).toEqual([50, 200]);
});

test('the capture waits for pictures, and a failed one is reported', async () => {
  const outcome = await startExport([pictureElement(redImage(), 0, 0)], 100, 100);
  const nextFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  fireEvent(await findStage(), 'layout');
  expect(nextFrame).not.toHaveBeenCalled();

  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  expect(await outcome()).toMatchObject({ code: 'pngFailed' });
});
