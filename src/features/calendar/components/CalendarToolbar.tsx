import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useToday } from '@/components/useNow';
import {
  Button,
  Heading,
  IconButton,
  largeText,
  Row,
  Segmented,
  Stack,
  TextScaleLimit,
  useTheme,
} from '@/design-system';
import { stepPeriod, VIEWS, type Period } from '@/domain/lessons/period';

interface CalendarToolbarProps {
  title: string;
  period: Period;
  loading: boolean;
  onChange: (period: Period) => void;
  filter: ReactNode;
}

export function CalendarToolbar({
  title,
  period,
  loading,
  onChange,
  filter,
}: CalendarToolbarProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const { colors } = useTheme();
  const today = useToday();
  const step = (steps: number) => () => onChange(stepPeriod(period, steps));
  return (
    <TextScaleLimit value={largeText.pinned}>
      <Row wrap>
        <Row gap="none" style={styles.period}>
          <Row grow>
            <Heading aria-live="polite" style={styles.title}>
              {title}
            </Heading>
            {loading && (
              <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
            )}
          </Row>
          <IconButton icon={ChevronLeft} label={t(`previous.${period.view}`)} onPress={step(-1)} />
          <Button
            variant="quiet"
            label={t('today')}
            onPress={() => onChange({ ...period, date: today.date })}
          />
          <IconButton icon={ChevronRight} label={t(`next.${period.view}`)} onPress={step(1)} />
        </Row>
        <Stack style={styles.control}>
          <Segmented
            label={t('view')}
            choices={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={period.view}
            onChange={(view) => onChange({ ...period, view })}
          />
        </Stack>
        {filter && <Stack style={styles.control}>{filter}</Stack>}
      </Row>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  period: { flexGrow: 100, flexBasis: 300 },
  title: { flexShrink: 1 },
  control: { flexGrow: 1, flexBasis: 230 },
});
