import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/design-system';

/** Two parts side by side where there is room, with the first above the second elsewhere. */
export function Halves({ reversed, children }: { reversed?: boolean; children: ReactNode }) {
  return (
    <Row wrap gap="lg" align="flex-start" style={reversed && styles.reversed}>
      {Children.map(children, (half) => (
        <View style={styles.half}>{half}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 288 },
});
