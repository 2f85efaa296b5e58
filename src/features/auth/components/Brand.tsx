import { useTranslation } from 'react-i18next';
import { Logo, Row, Text } from '@/design-system';

export function Brand() {
  const { t } = useTranslation();
  return (
    <Row>
      <Logo size={32} />
      <Text variant="heading">{t('appName')}</Text>
    </Row>
  );
}
