import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Row, Section, Text } from '@/design-system';
import { shareCsv } from '@/services/csv';
import { showError } from '@/state/toast';

export function ImportGuide({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation('importing');
  const columns = t('columns', { returnObjects: true });
  const example = [columns.map(({ heading }) => heading), columns.map((one) => one.example)];

  return (
    <>
      <Text>{t('intro')}</Text>
      <Row wrap>
        <Button icon={Upload} label={t('choose')} onPress={onChoose} />
        <Button
          variant="quiet"
          icon={Download}
          label={t('example')}
          onPress={() => shareCsv(t('exampleTitle'), example).catch(showError)}
        />
      </Row>
      <Section title={t('columnsTitle')}>
        <Text color="muted">{t('columnsHint')}</Text>
        <ListCard>
          {columns.map(({ heading, hint, example: value }) => (
            <ListRow
              key={heading}
              title={heading}
              subtitle={hint}
              trailing={<Text variant="caption">{value}</Text>}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
