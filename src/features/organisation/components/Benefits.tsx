import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Avatar, Row, Stack, Text } from '@/design-system';

const BENEFITS = [
  { name: 'team', icon: Users },
  { name: 'rates', icon: Tag },
  { name: 'calendar', icon: CalendarDays },
  { name: 'money', icon: ChartColumn },
] as const;

export function Benefits() {
  const { t } = useTranslation('organisation');
  return (
    <Stack>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Avatar icon={icon} />
          <Stack grow>
            <Text>{t(`benefits.${name}`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
