import { useTranslation } from 'react-i18next';
import { useContacts } from '@/components/useContacts';
import type { Lesson } from '@/domain/lessons/lesson';
import { mailWrapUp } from '@/domain/wrapUp/contracts';
import { useServices } from '@/services/context';
import { withTimeout } from '@/services/withTimeout';
import { lessonPages } from '../lessonPages';

const PAGES_PATIENCE_MS = 45_000;

/** The linked people whom the viewer knows by name. A cover teacher knows none of them. */
function useRecipientNames({ viewerIds }: Lesson): string {
  const { t } = useTranslation('wrapUp');
  const { data: contacts = [] } = useContacts();
  const names = viewerIds.map((uid) => contacts.find(({ userId }) => userId === uid)?.name);
  return names.every(Boolean) ? names.join(', ') : t('mail.family');
}

export function useFamilyMail(lesson: Lesson) {
  const { t } = useTranslation('wrapUp');
  const services = useServices();
  const names = useRecipientNames(lesson);

  /** Sends the saved wrap-up, with the lesson's pages if they can be made, and says what went. */
  async function send(): Promise<string> {
    const making = lessonPages(services, lesson);
    const pages = await withTimeout(making, PAGES_PATIENCE_MS).catch(() => undefined);
    await services.server.call(mailWrapUp, { lessonId: lesson.id, pages: pages ?? null });
    return t(pages === undefined ? 'mail.sentWithoutPages' : 'mail.sent', { names });
  }

  return { names, possible: lesson.viewerIds.length > 0, send };
}
