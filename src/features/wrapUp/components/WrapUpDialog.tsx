import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components';
import type { Lesson } from '@/domain/lessons/lesson';
import { useWrapUp, type WrapUpValues } from '../hooks/useWrapUp';
import { WrapUpFields } from './WrapUpFields';

interface WrapUpDialogProps {
  lesson: Lesson;
  initial: Partial<WrapUpValues>;
  alreadyMailed: boolean;
  onClose: () => void;
}

export function WrapUpDialog({ lesson, initial, alreadyMailed, onClose }: WrapUpDialogProps) {
  const { t } = useTranslation('wrapUp');
  const wrapUp = useWrapUp(lesson, initial, onClose);
  return (
    <FormDialog title={t('title')} form={wrapUp.form} onClose={onClose}>
      <WrapUpFields wrapUp={wrapUp} alreadyMailed={alreadyMailed} />
    </FormDialog>
  );
}
