import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppState,
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { useStore } from 'zustand';
import { fixedColors, space } from '@/design-system';
import {
  boundsOf,
  heightOf,
  LINE_HEIGHT,
  lineWidth,
  TEXT_FONT,
  toScreen,
  widthOf,
  type Draft,
} from '@/domain/board';
import { useCamera, useEditor } from '../../hooks/useEditor';
import type { Viewport } from '../../model/viewport';

/** Typed at this size and scaled, since a phone's browser zooms the page for any smaller field. */
const TYPED_SIZE = 32;

/** Pans just enough to keep the end of the text clear of the window's edge and the keyboard. */
function reveal(view: Viewport, draft: Draft<'text'>): void {
  const { x, text, size } = draft.data;
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  const end = { x: x + lineWidth(lastLine, size), y: boundsOf(draft).maxY };
  const shown = toScreen(view.camera.getState(), end);
  const floor = Math.min(view.clearArea.maxY, Keyboard.metrics?.()?.screenY ?? Infinity);
  const dx = Math.max(0, shown.x + space.xl - view.size.width);
  const dy = Math.max(0, shown.y + space.sm - floor);
  if (dx > 0 || dy > 0) view.panBy(dx, dy);
}

function Field({ draft }: { draft: Draft<'text'> }) {
  const { t } = useTranslation('editor');
  const { typing, view } = useEditor();
  const camera = useCamera();
  const end = draft.data.text.length;
  const [firstCaret, setFirstCaret] = useState<TextInputProps['selection']>({ start: end, end });

  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => reveal(view, draft));
    const leaving = AppState.addEventListener('change', typing.finish);
    return () => [keyboard, leaving].forEach((listener) => listener.remove());
  }, [typing, view, draft]);

  const type = (text: string) => {
    typing.setText(text);
    if (text.startsWith(draft.data.text)) reveal(view, { ...draft, data: { ...draft.data, text } });
  };

  const box = boundsOf(draft);
  const corner = toScreen(camera, draft.data);
  const enlarged = TYPED_SIZE / draft.data.size;
  const placed = {
    left: corner.x,
    top: corner.y,
    // Room for the next letter, so that a line never wraps.
    width: widthOf(box) * enlarged + 1.5 * TYPED_SIZE,
    height: Math.ceil(heightOf(box) * enlarged),
    color: draft.color,
    transform: [{ scale: camera.zoom / enlarged }],
  };
  return (
    <TextInput
      autoFocus
      multiline
      scrollEnabled={false}
      allowFontScaling={false}
      aria-label={t('textField')}
      value={draft.data.text}
      selection={firstCaret}
      onSelectionChange={() => setFirstCaret(undefined)}
      onChangeText={type}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && typing.finish()}
      onBlur={typing.finish}
      style={[styles.field, placed]}
    />
  );
}

/** The text being typed, lying exactly where it will be drawn. */
export function TextEditor() {
  const { draft } = useStore(useEditor().typing.store);
  return draft && <Field draft={draft} />;
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    padding: 0,
    overflow: 'hidden',
    transformOrigin: 'left top',
    fontFamily: Platform.select({ web: TEXT_FONT, ios: 'Helvetica', default: 'sans-serif' }),
    fontSize: TYPED_SIZE,
    lineHeight: TYPED_SIZE * LINE_HEIGHT,
    textAlign: 'left',
    textAlignVertical: 'top',
    outlineStyle: 'dashed',
    outlineWidth: 1.5,
    outlineOffset: space.sm,
    outlineColor: fixedColors.selection,
  },
});
