import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, IconButton, Row, Stack, Text } from '@/design-system';
import { Brand } from './Brand';
import { EntranceLayout } from './EntranceLayout';

/** A longer title holds someone's name, and is set smaller so that the form stays in view. */
const LONGEST_DISPLAY_TITLE = 32;

interface EntranceFormProps {
  title: string;
  intro?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** One step of signing in. */
export function EntranceForm({ title, intro, onBack, children }: EntranceFormProps) {
  const { t } = useTranslation();
  return (
    <EntranceLayout title={title}>
      <Row justify="space-between">
        {onBack && (
          <IconButton variant="secondary" icon={ArrowLeft} label={t('back')} onPress={onBack} />
        )}
        <Brand />
      </Row>
      <Stack gap="xs">
        <Heading level={1} variant={title.length > LONGEST_DISPLAY_TITLE ? 'title' : 'display'}>
          {title}
        </Heading>
        {intro ? <Text color="muted">{intro}</Text> : null}
      </Stack>
      <Stack gap="lg">{children}</Stack>
    </EntranceLayout>
  );
}
