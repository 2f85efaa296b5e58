import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Card, IconButton, Row, space, Text } from '@/design-system';
import { useNewRelease } from '../hooks/useNewRelease.web';

export function WebAppUpdates() {
  const { t } = useTranslation('library');
  const release = useNewRelease();

  useEffect(() => {
    // Without this a browser short of space may delete local projects and unsent edits.
    navigator.storage?.persist().catch(() => undefined);
  }, []);

  if (!release) return null;
  return (
    <SafeAreaView edges={['top']} style={styles.frame}>
      <Card floating role="status">
        <Row gap="xs">
          <Text variant="label" style={styles.message}>
            {t('updates.ready')}
          </Text>
          <Button variant="secondary" label={t('updates.install')} onPress={release.install} />
          <IconButton icon={X} label={t('updates.later')} onPress={release.postpone} />
        </Row>
      </Card>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: space.md, alignSelf: 'center', maxWidth: '94%' },
  message: { flexShrink: 1, paddingHorizontal: space.md },
});
