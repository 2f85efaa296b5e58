import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, useCell } from '@/design-system';

interface HalvesProps {
  /** The width that each needs with ordinary text. */
  least?: number;
  reversed?: boolean;
  children: ReactNode;
}

/** Two parts side by side where there is room, with the first above the second elsewhere. */
export function Halves({ least = 288, reversed, children }: HalvesProps) {
  const cell = useCell(least);
  return (
    <Row wrap gap="lg" align="flex-start" style={reversed && styles.reversed}>
      {Children.map(children, (half) => (
        <View style={cell}>{half}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ reversed: { flexDirection: 'row-reverse' } });
