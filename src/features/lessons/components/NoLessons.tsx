import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/design-system';
import type { RootParams } from '@/navigation';

interface NoLessonsProps {
  message: string;
  /** What the form starts with, for a viewer who may schedule. */
  offer?: RootParams['ScheduleLesson'] | false | null;
}

export function NoLessons({ message, offer }: NoLessonsProps) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  return (
    <Card align="flex-start">
      <Text color="muted">{message}</Text>
      {offer && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('schedule')}
          onPress={() => navigation.navigate('ScheduleLesson', offer)}
        />
      )}
    </Card>
  );
}
