import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, ListCard, ListRow, Row, Section, useCell } from '@/design-system';
import { useOpenTab } from '@/navigation';

export function TeamTools() {
  const { t } = useTranslation('organisation');
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const cell = useCell(300);
  const tools = [
    { name: 'Team', icon: Users, open: () => navigate('Team') },
    { name: 'Calendar', icon: CalendarDays, open: () => openTab('Calendar') },
    { name: 'History', icon: ScrollText, open: () => navigate('History') },
    { name: 'Transactions', icon: ChartColumn, open: () => navigate('Transactions') },
    { name: 'People', icon: GraduationCap, open: () => openTab('People') },
    { name: 'Packages', icon: Tag, open: () => openTab('Packages') },
  ] as const;

  return (
    <Section title={t('tools.title')}>
      <Row wrap gap="md" align="stretch">
        {tools.map(({ name, icon, open }) => (
          <ListCard key={name} style={[styles.tool, cell]}>
            <ListRow
              title={t(`tools.${name}.title`)}
              subtitle={t(`tools.${name}.about`)}
              leading={<Avatar icon={icon} />}
              onPress={open}
            />
          </ListCard>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tool: { justifyContent: 'center' },
});
