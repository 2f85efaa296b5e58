import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { HeaderButton, LoadFailure, MenuButton, Screen } from '@/components';
import { useToday } from '@/components/useNow';
import { useWideWindow } from '@/design-system';
import { stepPeriod, weeksOf, type Period } from '@/domain/lessons/period';
import { placeOf } from '@/domain/time';
import { timeElsewhere } from '@/features/lessons';
import { useOpenTab } from '@/navigation';
import { deviceTimeZone } from '@/services/device/locale';
import { deviceFirstWeekday } from '@/services/device/week';
import { useAccount } from '@/state/session';
import { CalendarToolbar } from '../components/CalendarToolbar';
import { HolidayDialog } from '../components/HolidayDialog';
import { HoursView } from '../components/HoursView';
import { MonthView } from '../components/MonthView';
import { useCalendarDays } from '../hooks/useCalendarDays';
import { useSwipe } from '../hooks/useSwipe';
import { useWhoseCalendar } from '../hooks/useWhoseCalendar';
import { titleOf } from '../labels';

export default function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { staff, profile } = useAccount();
  const teachersView = useWideWindow() ? 'week' : 'day';
  const { date, from } = useToday();
  const [period, setPeriod] = useState<Period>({ view: staff ? teachersView : 'month', date });
  const [withCancelled, setWithCancelled] = useState(false);
  const [takingHoliday, setTakingHoliday] = useState(false);

  const { scope, teacherId, filter } = useWhoseCalendar();
  const weeks = weeksOf(period, deviceFirstWeekday());
  const days = useCalendarDays(scope, weeks, withCancelled);
  const swipe = useSwipe(useCallback((steps) => setPeriod((old) => stepPeriod(old, steps)), []));
  const PeriodView = period.view === 'month' ? MonthView : HoursView;

  const zone = t('zone', { place: placeOf(profile.timezone) });
  const awayFromZone = timeElsewhere(from, profile.timezone, deviceTimeZone()) !== null;

  const menu = [
    staff && {
      icon: TreePalm,
      label: t('holiday.title'),
      description: t('holiday.hint'),
      onPress: () => setTakingHoliday(true),
    },
    {
      icon: CalendarOff,
      label: t(withCancelled ? 'hideCancelled' : 'showCancelled'),
      onPress: () => setWithCancelled(!withCancelled),
    },
    {
      icon: Globe,
      label: t('changeZone'),
      description: zone,
      onPress: () => openTab('Settings'),
    },
  ];
  const schedule = () => navigation.navigate('ScheduleLesson', { date: period.date, teacherId });

  return (
    <Screen
      title={t('title')}
      subtitle={awayFromZone ? zone : undefined}
      width="wideColumn"
      scroll={false}
      actions={
        <>
          <MenuButton title={t('title')} items={menu} />
          {staff && <HeaderButton icon={Plus} label={t('schedule')} onPress={schedule} />}
        </>
      }
    >
      <CalendarToolbar
        title={titleOf(period, weeks[0] ?? period.date)}
        loading={days.loading}
        onChange={setPeriod}
        {...{ period, filter }}
      />
      {days.error ? (
        <ScrollView>
          <LoadFailure error={days.error} onRetry={days.refetch} />
        </ScrollView>
      ) : (
        <PeriodView onChange={setPeriod} {...{ period, weeks, days, teacherId, swipe }} />
      )}
      {takingHoliday && (
        <HolidayDialog
          teacherId={teacherId}
          firstDay={period.date}
          onClose={() => setTakingHoliday(false)}
        />
      )}
    </Screen>
  );
}
