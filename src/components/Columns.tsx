import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Stack } from '@/design-system';

const ROOM_FOR_TWO = 1080;

/** A summary beside its details where the window has room, and above them elsewhere. */
export function Columns({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  const beside = useWindowDimensions().width >= ROOM_FOR_TWO;
  return (
    <Stack gap="xl" style={beside && styles.beside}>
      <Stack style={beside && styles.summary}>{summary}</Stack>
      <Stack gap="xl" grow={beside}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { width: 340 },
});
