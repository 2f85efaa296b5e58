import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, shadow, useSideways } from '@/design-system';
import { useEditor, useEditorState, useShownScene } from '../../hooks/useEditor';
import { latestWork } from '../../model/opening';

/** The way back for someone who has panned into empty space. */
export function BackToWork() {
  const { t } = useTranslation('editor');
  const { view } = useEditor();
  const scene = useShownScene();
  // On a phone on its side, the call reaches down the right to the tools.
  const place = useSideways() && styles.aside;
  const visible = view.visibleFrom(useStore(view.rested));
  const isLost = useSyncExternalStore(
    scene.subscribe,
    () => scene.bounds() !== null && !scene.hasAnythingIn(visible),
  );
  const isUnderOptions = useEditorState(({ optionsOpen }) => optionsOpen);
  const goBack = () => {
    const work = latestWork(scene, view);
    if (work) view.steerToFit(work);
  };
  return (
    isLost &&
    !isUnderOptions && (
      <Button
        label={t('backToWork')}
        icon={LocateFixed}
        onPress={goBack}
        style={[styles.button, place]}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: 0, alignSelf: 'center', boxShadow: shadow.floating },
  aside: { alignSelf: 'flex-start' },
});
