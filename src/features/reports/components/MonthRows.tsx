import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, radius, size, space, Text, themedStyles, Touchable } from '@/design-system';
import type { MonthSummary } from '@/domain/billing/summaries';
import { ledgerDate } from '@/features/billing';
import type { FigurePlace } from '../figures';
import { useTeam } from '../hooks/useTeam';
import { TakingsRow } from './TakingsRow';

interface MonthRowsProps {
  summary: MonthSummary;
  currency: string;
  startsOpen: boolean;
  onOpen: (place: FigurePlace) => void;
}

/** A month's figures, which open into each teacher's. */
export function MonthRows({ summary, currency, startsOpen, onOpen }: MonthRowsProps) {
  const { month, total, teachers } = summary;
  const styles = useStyles();
  const { nameOf } = useTeam();
  const [open, setOpen] = useState(startsOpen);
  const monthName = ledgerDate(month, 'month');

  return (
    <View>
      <TakingsRow
        name={monthName}
        takings={total}
        currency={currency}
        onOpen={(figure) => onOpen({ figure, month })}
      >
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          <Text variant="heading">{monthName}</Text>
          <Icon glyph={open ? ChevronUp : ChevronDown} color="muted" size={size.smallIcon} />
        </Touchable>
      </TakingsRow>
      {open && (
        <View style={styles.teachers}>
          {teachers.map(({ teacherId, ...takings }) => (
            <TakingsRow
              key={teacherId}
              name={`${nameOf(teacherId)}, ${monthName}`}
              takings={takings}
              currency={currency}
              onOpen={(figure) => onOpen({ figure, month, teacherId })}
            >
              <Text variant="strong">{nameOf(teacherId)}</Text>
            </TakingsRow>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  teachers: {
    marginHorizontal: -space.sm,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.ground,
  },
}));
