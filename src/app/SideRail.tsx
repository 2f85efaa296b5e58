import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { largeText, Logo, Row, space, Stack, Text, themedStyles } from '@/design-system';
import { TabItem } from './TabItem';
import { useTabs } from './useTabs';

const LABELS_BESIDE_FROM = 1100;

export function SideRail({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = useTabs(current);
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
          {roomy && (
            <Text variant="heading" maxFontSizeMultiplier={largeText.pinned}>
              {t('appName')}
            </Text>
          )}
        </Row>
        <Stack role="tablist" gap="xs">
          {tabs.map((tab) => (
            <TabItem key={tab.label} place={roomy ? 'wideRail' : 'rail'} {...tab} />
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
