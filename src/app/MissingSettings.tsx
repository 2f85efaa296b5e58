import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { Stack, Text } from '@/design-system';
import { Frame } from './Frame';

export function MissingSettings({ names }: { names: string[] }) {
  const { t } = useTranslation();
  return (
    <Frame>
      <Stack grow gap="xs" align="center" justify="center">
        <EmptyState
          icon={Wrench}
          title={t('missingSettings.title')}
          message={t('missingSettings.message')}
        />
        {names.map((name) => (
          <Text key={name} variant="label" selectable>
            {name}
          </Text>
        ))}
      </Stack>
    </Frame>
  );
}
