import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, Row, space, Stack, Text, themedStyles } from '@/design-system';
import { useOpenTab } from '@/navigation';
import type { TabListProps } from './TabBar';
import { TabItem } from './TabItem';

const LABELS_BESIDE_FROM = 1100;

export function SideRail({ tabs, current }: TabListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const roomy = useWindowDimensions().width >= LABELS_BESIDE_FROM;
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('navigation')}
      edges={['top', 'bottom', 'left']}
      style={styles.rail}
    >
      <ScrollView contentContainerStyle={roomy ? styles.roomy : styles.narrow}>
        <Row justify={roomy ? 'flex-start' : 'center'} gap="md" style={styles.brand}>
          <Logo size={36} />
          {roomy && <Text variant="heading">{t('appName')}</Text>}
        </Row>
        <Stack role="tablist" gap="xs">
          {tabs.map(({ name, tabIcon }) => (
            <TabItem
              key={name}
              place={roomy ? 'wideRail' : 'rail'}
              label={t(`tabs.${name}`)}
              icon={tabIcon}
              selected={name === current}
              onPress={() => openTab(name)}
            />
          ))}
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.divider },
  narrow: { width: 88, paddingBottom: space.lg },
  roomy: { width: 224, paddingHorizontal: space.md, paddingBottom: space.lg },
  brand: { paddingHorizontal: space.sm, paddingVertical: space.xl },
}));
