import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceDialog, Dialog } from '@/components';
import { Text } from '@/design-system';
import type { NotebookSection } from '@/domain/lessons/sections';
import type { Editor } from '@/features/editor';

interface ContentsDialogProps {
  sections: readonly NotebookSection[];
  view: Editor['view'];
  onPick: (section: NotebookSection) => void;
  onClose: () => void;
}

/** Latest first, with a tick by the section that is in view. */
export function ContentsDialog({ sections, view, onPick, onClose }: ContentsDialogProps) {
  const { t } = useTranslation('notebook');
  const current = useStore(view.camera, () => {
    const { minY, maxY } = view.visibleBox();
    return sections.filter(({ y }) => y <= (minY + maxY) / 2).at(-1);
  });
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
