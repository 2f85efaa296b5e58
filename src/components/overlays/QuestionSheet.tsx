import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/design-system';
import type { OpenQuestion } from '@/state/confirm';
import { useClosedByBack } from '@/state/openDialogs';
import { Sheet } from './Sheet';

export function QuestionSheet({ question }: { question: OpenQuestion }) {
  const { t } = useTranslation();
  const decline = () => question.answer(false);
  useClosedByBack(decline, !question.interruptsBack);
  return (
    <Sheet
      title={question.title}
      onClose={decline}
      footer={
        <Row wrap justify="flex-end">
          <Button variant="quiet" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
          <Button
            variant={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
        </Row>
      }
    >
      <Text color="muted">{question.message}</Text>
    </Sheet>
  );
}
