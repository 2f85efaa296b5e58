import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/design-system';

/** Buttons that fill their rows, as many to a row as fit. */
export function ButtonGroup({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
