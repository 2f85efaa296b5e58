import type { ReactNode } from 'react';
import { Row, Stack } from '../primitives/Stack';
import { Heading } from '../primitives/Text';
import { useCell } from '../theme/room';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'md'}>
      <Row wrap gap="none" justify="flex-end">
        <Stack style={useCell(120)}>
          <Heading>{title}</Heading>
        </Stack>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
