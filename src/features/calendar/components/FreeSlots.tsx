import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { radius, space, Text, themedStyles, Touchable } from '@/design-system';
import { timeAt } from '@/domain/lessons/dayLayout';
import { clockAt } from '../labels';

const SLOT_MINUTES = 30;

interface FreeSlotsProps {
  label: string;
  minuteHeight: number;
  /** A keyboard chooses the day but no time. */
  onPick: (time: string | undefined) => void;
}

/** A whole day as one button, which works out the half hour from where it is pressed. */
export function FreeSlots({ label, minuteHeight, onPick }: FreeSlotsProps) {
  const styles = useStyles();
  const time = useRef<string>(undefined);
  const [pressed, setPressed] = useState<number | null>(null);
  const slotHeight = SLOT_MINUTES * minuteHeight;

  function press({ nativeEvent }: GestureResponderEvent) {
    const minutes = Math.floor(nativeEvent.locationY / slotHeight) * SLOT_MINUTES;
    time.current = Number.isNaN(minutes) ? undefined : timeAt(minutes);
    if (time.current) setPressed(minutes);
  }

  return (
    <Touchable
      aria-label={label}
      onPressIn={press}
      onPressOut={() => setPressed(null)}
      onPress={() => onPick(time.current)}
      style={styles.day}
    >
      {pressed !== null && (
        <View style={[styles.slot, { top: pressed * minuteHeight, height: slotHeight }]}>
          <Text variant="tiny" color="onPrimary" numberOfLines={1}>
            {clockAt(pressed)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { flex: 1 },
  slot: {
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
