import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormDateTime, FormSwitch, FormText } from '@/components';
import { Button, Row, Stack } from '@/design-system';
import type { WrapUpDraft } from '../hooks/useWrapUp';

interface WrapUpFieldsProps {
  wrapUp: WrapUpDraft;
  alreadyMailed?: boolean;
}

export function WrapUpFields({ wrapUp, alreadyMailed }: WrapUpFieldsProps) {
  const { form, mail, hasStudents } = wrapUp;
  const { t } = useTranslation('wrapUp', { keyPrefix: 'fields' });
  const [homework, dueDate] = useWatch({ control: form.control, name: ['homework', 'dueDate'] });
  // A phone's date picker cannot be emptied.
  const dropDueDate = () => form.setValue('dueDate', '', { shouldDirty: true });
  const passage = { form, multiline: true, style: styles.passage };
  const notes = <FormText {...passage} name="notes" label={t('notes')} hint={t('notesHint')} />;
  // A summary and homework are stored for each student, so with none they would be lost.
  if (!hasStudents) return notes;
  return (
    <Stack gap="lg">
      <FormText
        {...passage}
        name="summary"
        label={t('summary')}
        placeholder={t('summaryExample')}
      />
      <FormText
        {...passage}
        name="homework"
        label={t('homework')}
        placeholder={t('homeworkExample')}
      />
      {homework.trim() !== '' && (
        <Stack gap="none">
          <FormDateTime form={form} name="dueDate" mode="date" label={t('dueDate')} />
          {dueDate !== '' && (
            <Row>
              <Button variant="quiet" label={t('dropDueDate')} onPress={dropDueDate} />
            </Row>
          )}
        </Stack>
      )}
      {notes}
      {mail.possible && !alreadyMailed && (
        <FormSwitch
          form={form}
          name="sendMail"
          label={t('mail')}
          hint={t('mailHint', { names: mail.names })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ passage: { minHeight: 72 } });
