import type { ReactNode } from 'react';
import { Row, Stack } from '../primitives/Stack';
import { Heading } from '../primitives/Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'md'}>
      <Row>
        <Stack grow>
          <Heading>{title}</Heading>
        </Stack>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
