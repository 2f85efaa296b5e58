import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, useRoomFor, useScaledWidth } from '@/design-system';

const ROOM_FOR_TWO = 1080;

/** A summary beside its details where the window has room, and above them elsewhere. */
export function Columns({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  const beside = useRoomFor(ROOM_FOR_TWO);
  const width = useScaledWidth(340);
  return (
    <Stack gap="xl" style={beside && styles.beside}>
      <Stack style={beside && { width }}>{summary}</Stack>
      <Stack gap="xl" grow={beside}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
});
