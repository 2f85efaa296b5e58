import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { switchPractice } from '@/domain/organisation/contracts';
import { useServerCall } from '@/services/api/hooks';
import { useOptionalStaff } from '@/state/session';
import { showError } from '@/state/toast';

/** A reminder or a link can open a lesson of a practice that its teacher is not working in. */
export function PracticeNotice({ lesson: { practiceId } }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'detail' });
  const staff = useOptionalStaff();
  const switching = useServerCall(switchPractice);
  if (!staff || staff.practice.id === practiceId) return null;
  return (
    <Banner message={t('otherPractice')}>
      <Button
        variant="quiet"
        label={t('switchPractice')}
        busy={switching.isPending}
        onPress={() => switching.mutate({ practiceId }, { onError: showError })}
      />
    </Banner>
  );
}
