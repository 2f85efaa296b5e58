import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { EndLessonDialog } from '@/features/billing';

/** Logs missed lessons as taught. The dialog is drawn apart, since it outlasts the lesson's row. */
export function useLogging() {
  const { t } = useTranslation('lessons');
  const [logging, setLogging] = useState<Lesson | null>(null);
  return {
    buttonFor: (lesson: Lesson) => (
      <Button
        variant="secondary"
        label={t('home.log')}
        aria-label={t('detail.log')}
        onPress={() => setLogging(lesson)}
      />
    ),
    dialog: logging && <EndLessonDialog lesson={logging} onClose={() => setLogging(null)} />,
  };
}
