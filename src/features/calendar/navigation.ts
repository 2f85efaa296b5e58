import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ACCOUNTS, type FeatureRoutes } from '@/navigation';

export const calendarRoutes: FeatureRoutes = [
  { name: 'Calendar', path: 'calendar', viewers: ACCOUNTS, tabIcon: CalendarDays },
];
