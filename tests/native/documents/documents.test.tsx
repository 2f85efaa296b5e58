import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as imagePicker from 'expo-image-picker';
import { useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { createStore } from 'zustand';
import { Button } from '@/design-system';
import { Scene } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { documentsExtension } from '@/features/documents';
import { Bitmap } from '@/features/documents/components/Bitmap';
import { mathsExtension } from '@/features/maths';
import { carryFiles } from '@/services/documents/carryFiles';
import { EngineViews } from '@/services/engine/EngineViews';
import { useMountedPages } from '@/services/engine/openPage';
import { assetIdOf } from '@/services/media/assetIdOf';
import { createFakeMediaStore } from '../../../dev/standIns/mediaStore';
import { pictureElement } from '../../support/library';
import { renderInApp } from '../render';

const mockFiles = {
  'file:///paper.pdf': Uint8Array.from({ length: 250_000 }, (_, i) => '%PDF-'.charCodeAt(i) || i),
  'file:///photo.jpg': Uint8Array.of(0xff, 0xd8, 9),
};
const mockEngine = {};

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    const bytes = mockFiles[uri];
    return {
      size: bytes?.length,
      arrayBuffer: async () => bytes.buffer,
      text: async () => '<html>',
    };
  },
}));
// The page itself is tested in Chromium. This one answers over the same frames of text.
jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle, useState } = require('react');
  const { createFrameReader, framesOf } = require('@/services/engine/textFrames');
  const { answer } = require('@/services/engine/page/answer');
  function WebView({ ref, onMessage }) {
    const reply = (message) =>
      [...framesOf(message)].forEach((data) => onMessage({ nativeEvent: { data } }));
    const [postMessage] = useState(() =>
      createFrameReader((request) => answer(mockEngine, request).then(reply)),
    );
    useImperativeHandle(ref, () => ({ postMessage }));
    useEffect(() => reply({ id: 0, payload: {} }), []);
    return null;
  }
  return { WebView };
});

const PLACE = { kind: 'project', id: 'homework' };
const VIEW = { minX: 0, minY: 0, maxX: 390, maxY: 700 };
const PATIENT = { timeout: 20_000 };
const crashEngines = () => act(() => useMountedPages.getState().forEach((page) => page.onCrash()));

function openBoard({ useParts }) {
  const [scene, media] = [new Scene(), createFakeMediaStore(assetIdOf)];
  let ids = 0;
  const status = createStore(() => ({ scope: 'all' }));
  const newId = () => `local:${++ids}`;
  const board = { scene, status, place: PLACE, authorId: 'local', newId, mayChange: () => true };
  const view = { camera: createStore(() => ({ zoom: 1 })), clearBox: () => VIEW, fit: jest.fn() };
  const editor = {
    view,
    state: createStore(() => ({ optionsOpen: false })),
    commit: (elements) => scene.apply(elements),
    select: jest.fn(),
    place: jest.fn(),
    inkColor: () => '#000000',
  };
  function Board() {
    const { insert, banner, overlay, Picture } = useParts({ board, editor });
    const element = useSyncExternalStore(scene.subscribe, () => scene.all()[0]);
    return (
      <>
        <EngineViews />
        {insert.map(({ label, onPress }) => (
          <Button key={label} label={label} onPress={onPress} />
        ))}
        {element && <Picture element={element} scale={1} visible={VIEW} />}
        {banner}
        {overlay}
      </>
    );
  }
  renderInApp(Board, { services: { media } });
  return { scene, media, editor };
}

async function press(name) {
  const button = await screen.findByRole('button', { name }, PATIENT);
  await act(async () => fireEvent.press(button));
}

afterEach(crashEngines);

test('a PDF crosses to the WebView whole, and Retry gets past that being killed', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///paper.pdf', name: 'paper.pdf' }] });
  const sizes = Array(2).fill({ width: 600, height: 750 });
  mockEngine.open = jest.fn();
  mockEngine.measure = jest.fn(async () => ({ sizes })).mockReturnValueOnce(new Promise(() => {}));
  mockEngine.render = async ({ page }) => ({ url: `data:page-${page}` });
  const { scene } = openBoard(documentsExtension);

  await press('PDF or image');
  await waitFor(() => expect(mockEngine.measure).toHaveBeenCalled(), PATIENT);
  crashEngines();
  await press('Retry');
  await press('Insert all 2 pages');

  const shown = () => screen.getByRole('img', { name: 'Page 1' }).findByType(Bitmap).props.uri;
  await waitFor(() => expect(shown()).toBe('data:page-1'), PATIENT);
  const [{ assetId, bytes }] = mockEngine.open.mock.calls[1];
  expect(await assetIdOf(bytes)).toBe(assetId);
  expect(scene.all()).toMatchObject(
    [1, 2].map((page) => ({ locked: true, data: { assetId, page } })),
  );
});

test('a protected PDF asks for its password, and its pages can be removed again', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///paper.pdf', name: 'paper.pdf' }] });
  mockEngine.open = jest.fn().mockRejectedValueOnce(new AppError('pdfPasswordNeeded'));
  mockEngine.measure = async () => ({ sizes: Array(2).fill({ width: 600, height: 750 }) });
  mockEngine.extractPages = async () => ({ bytes: Uint8Array.of(1, 2, 3) });
  mockEngine.render = async ({ page }) => ({ url: `data:page-${page}` });
  const { scene } = openBoard(documentsExtension);

  await press('PDF or image');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'sesame');
  await press('Open');
  await press('Insert all 2 pages');
  expect(mockEngine.open.mock.calls[1][0].password).toBe('sesame');

  await press(/Page 1 of 2/);
  await press('Remove all pages');
  expect(scene.all()).toEqual([]);
});

test('a refused camera leads to Settings, and a photo is stored as the engine cleaned it', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  imagePicker.requestCameraPermissionsAsync
    .mockResolvedValue({ granted: true })
    .mockResolvedValueOnce({ granted: false });
  imagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const cleaned = { bytes: Uint8Array.of(1, 2, 3), mimeType: 'image/jpeg' };
  mockEngine.cleanImage = async () => ({ ...cleaned, size: { width: 30, height: 20 } });
  const { scene, media } = openBoard(documentsExtension);

  await press('Take a photo');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Retry');
  await screen.findByLabelText('Image', {}, PATIENT);
  expect(await media.read(scene.all()[0].data.assetId, PLACE)).toMatchObject(cleaned);
});

test('a paste from another board shows its progress, and adds nothing once cancelled', async () => {
  openBoard(documentsExtension);
  const image = pictureElement({ id: 'photo', pageCount: null }, 0, 0);
  let finish, pasting;
  const copy = jest.fn((_ids, _from, _to, { onProgress }) => {
    onProgress(0.25);
    return new Promise((resolve) => (finish = resolve));
  });
  const journey = { media: { copy }, from: { kind: 'board', id: 'other' }, to: PLACE };
  await screen.findByRole('button', { name: 'PDF or image' }, PATIENT);
  await act(async () => void (pasting = carryFiles([image], journey)));
  expect(screen.getByLabelText('Pasting…')).toHaveAccessibilityValue({ now: 25 });

  await press('Cancel');
  expect(screen.queryByText('Pasting…')).toBeNull();
  expect(copy.mock.calls[0][3].signal.aborted).toBe(true);
  await act(async () => finish());
  expect(await pasting).toEqual([]);
});

test('an equation from the palette is previewed and placed with its paths', async () => {
  const paths = [{ d: 'M0 0L10 10Z', strokeWidth: 0, color: null }];
  mockEngine.draw = async () => ({ width: 10, height: 10, paths });
  const { editor } = openBoard(mathsExtension);

  for (const name of ['Equation', 'Square root', 'Times']) await press(name);
  await screen.findByRole('img', { name: 'Preview' }, PATIENT);
  await press('Insert');
  await waitFor(() => expect(editor.place).toHaveBeenCalled(), PATIENT);
  const source = JSON.stringify({ type: 'equation', latex: '\\sqrt{\\times }' });
  expect(editor.place.mock.calls[0][0]).toMatchObject([
    { kind: 'figure', data: { source, paths } },
  ]);
});
