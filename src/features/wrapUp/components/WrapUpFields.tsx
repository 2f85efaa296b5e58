import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormDateTime, FormSwitch, FormText } from '@/components';
import { Stack } from '@/design-system';
import type { WrapUpDraft } from '../hooks/useWrapUp';

interface WrapUpFieldsProps {
  wrapUp: WrapUpDraft;
  alreadyMailed?: boolean;
}

export function WrapUpFields({ wrapUp: { form, mail }, alreadyMailed }: WrapUpFieldsProps) {
  const { t } = useTranslation('wrapUp', { keyPrefix: 'fields' });
  const homework = useWatch({ control: form.control, name: 'homework' });
  const passage = { form, multiline: true, style: styles.passage };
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
        <FormDateTime form={form} name="dueDate" mode="date" label={t('dueDate')} />
      )}
      <FormText {...passage} name="notes" label={t('notes')} hint={t('notesHint')} />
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
