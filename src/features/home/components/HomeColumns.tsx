import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/design-system';

/** Lessons first, with boards and homework beside them where there is room and below otherwise. */
export function HomeColumns({ children, aside }: { children: ReactNode; aside: ReactNode }) {
  return (
    <Row wrap gap="xl" align="flex-start">
      <Stack gap="xl" style={styles.main}>
        {children}
      </Stack>
      <Stack gap="xl" style={styles.aside}>
        {aside}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexShrink: 1, flexBasis: 480 },
  aside: { flexGrow: 2, flexShrink: 1, flexBasis: 340 },
});
