import MenuIcon from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Menu } from '@/components';
import { Row, themedStyles } from '@/design-system';
import { TabItem } from './TabItem';
import { useTabs } from './useTabs';

const MOST_TABS = 5;

export function TabBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [menuOpen, setMenuOpen] = useState(false);
  const items = useTabs(current);
  const overflow = items.length > MOST_TABS ? items.splice(MOST_TABS - 1) : [];

  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('navigation')}
      edges={['bottom', 'left', 'right']}
      style={styles.bar}
    >
      <Row role="tablist" gap="none">
        {items.map((item) => (
          <TabItem key={item.label} place="bar" {...item} />
        ))}
        {overflow.length > 0 && (
          <TabItem
            place="bar"
            label={t('more')}
            icon={MenuIcon}
            selected={overflow.some((item) => item.selected)}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </Row>
      {menuOpen && <Menu title={t('more')} items={overflow} onClose={() => setMenuOpen(false)} />}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
}));
