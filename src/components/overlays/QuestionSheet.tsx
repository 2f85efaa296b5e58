import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/design-system';
import { useQuestionStore } from '@/state/confirm';
import { Sheet } from './Sheet';

export function QuestionSheet() {
  const { t } = useTranslation();
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;
  const decline = () => question.answer(false);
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
