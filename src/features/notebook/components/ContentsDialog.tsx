import { useTranslation } from 'react-i18next';
import { ChoiceDialog, Dialog } from '@/components';
import { Text } from '@/design-system';
import type { NotebookSection } from '@/domain/lessons/sections';

interface ContentsDialogProps {
  sections: readonly NotebookSection[];
  /** The section that is in view. */
  current: NotebookSection | undefined;
  onPick: (section: NotebookSection) => void;
  onClose: () => void;
}

/** Latest first. */
export function ContentsDialog({ sections, current, onPick, onClose }: ContentsDialogProps) {
  const { t } = useTranslation('notebook');
  if (sections.length === 0) {
    return (
      <Dialog title={t('contents')} onClose={onClose}>
        <Text color="muted">{t('noSections')}</Text>
      </Dialog>
    );
  }
  return (
    <ChoiceDialog
      title={t('contents')}
      choices={sections
        .map(({ lessonId, heading }) => ({ value: lessonId, label: heading }))
        .reverse()}
      chosen={[current?.lessonId ?? null]}
      onClose={onClose}
      onPick={(picked) => {
        const section = sections.find(({ lessonId }) => lessonId === picked);
        onClose();
        if (section) onPick(section);
      }}
    />
  );
}
