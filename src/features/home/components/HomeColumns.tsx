import type { ReactNode } from 'react';
import { Row, Stack, useCell } from '@/design-system';

/** Lessons first, with boards and homework beside them where there is room and below otherwise. */
export function HomeColumns({ children, aside }: { children: ReactNode; aside: ReactNode }) {
  return (
    <Row wrap gap="xl" align="flex-start">
      <Stack gap="xl" style={useCell(480, 3)}>
        {children}
      </Stack>
      <Stack gap="xl" style={useCell(340, 2)}>
        {aside}
      </Stack>
    </Row>
  );
}
