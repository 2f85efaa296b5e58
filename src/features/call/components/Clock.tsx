import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/design-system';

const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');

/** 4:07, or 1:04:07 */
function digitsOf(ms: number): string {
  const seconds = Math.max(0, ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const leading = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${leading}:${twoDigits(seconds)}`;
}

/** A duration in milliseconds, read again each second. */
export function Clock({ read }: { read: () => number }) {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text role="timer" variant="label" style={styles.digits}>
      {digitsOf(read())}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
