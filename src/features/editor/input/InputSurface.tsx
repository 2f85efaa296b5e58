import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useEditor } from '../hooks/useEditor';
import { usePreferences } from '../model/preferences';
import { boardGesture } from './boardGesture';
import { Performer } from './performer';
import { sharedCameraOf } from './sharedCamera';

export function InputSurface() {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const performer = useMemo(() => new Performer(editor), [editor]);
  const circumstances = useSharedValue(performer.circumstances());
  const gesture = useMemo(
    () => boardGesture(sharedCameraOf(editor.view), circumstances, performer.perform),
    [editor, circumstances, performer],
  );

  useEffect(() => {
    const stops = [editor.state, editor.board.status, usePreferences].map((store) =>
      store.subscribe(() => circumstances.set(performer.circumstances())),
    );
    const leaving = AppState.addEventListener('change', () => performer.perform({ type: 'lift' }));
    return () => {
      stops.forEach((stop) => stop());
      leaving.remove();
      performer.perform({ type: 'abort' });
    };
  }, [editor, circumstances, performer]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('canvas')} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
