import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Screen } from '@/components';
import { useNow } from '@/components/useNow';
import { ConfirmAddressBanner } from '@/features/auth';
import { PracticeSwitcher } from '@/features/organisation';
import { RefusedWorkBanner } from '@/features/sharing';
import { useAccount, useDateFormats } from '@/state/session';
import { StudentHome } from '../components/StudentHome';
import { TeacherHome } from '../components/TeacherHome';

export default function HomeScreen() {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { staff } = useAccount();
  const today = useDateFormats().longDay(useNow());
  const action = staff
    ? { icon: Plus, label: t('form.submit'), onPress: () => navigation.navigate('ScheduleLesson') }
    : { icon: Ticket, label: t('home.useCode'), onPress: () => navigation.navigate('Join') };
  return (
    <Screen
      title={t('home.title')}
      subtitle={today}
      width="wideColumn"
      actions={<HeaderButton variant="secondary" {...action} />}
    >
      <RefusedWorkBanner />
      <ConfirmAddressBanner />
      <PracticeSwitcher />
      {staff ? <TeacherHome /> : <StudentHome />}
    </Screen>
  );
}
