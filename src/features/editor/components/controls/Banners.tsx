import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { radius, size, space, useSideways } from '@/design-system';
import { heightOf, widthOf, type Box } from '@/domain/board';
import { useEditor } from '../../hooks/useEditor';
import { Slot } from '../Extensions';

/** Beside the call, and above the row where the page navigator is. */
const cornerOf = (area: Box): ViewStyle => ({
  position: 'absolute',
  left: area.minX,
  top: area.minY,
  width: widthOf(area) - size.sidePanel - space.sm,
  maxHeight: heightOf(area) - size.target - space.sm,
});

/** They scroll once they would crowd out the call or reach the tools. */
export function Banners() {
  const area = useStore(useEditor().view.clear);
  const sideways = useSideways();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, sideways && area && cornerOf(area)]}
      contentContainerStyle={styles.stack}
    >
      <Slot name="banner" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    maxHeight: '36%',
    borderRadius: radius.field,
  },
  stack: { gap: space.sm },
});
