import * as z from 'zod';
import { useSchemaForm, type SchemaForm } from '@/components';
import type { Lesson } from '@/domain/lessons/lesson';
import { dateOf, shiftDate } from '@/domain/time';
import { saveWrapUp, wrapUpTexts } from '@/domain/wrapUp/contracts';
import { useServices } from '@/services/context';
import { useDateFormats } from '@/state/session';
import { showToast } from '@/state/toast';
import { useFamilyMail } from './useFamilyMail';

const schema = wrapUpTexts.extend({ sendMail: z.boolean() });

export type WrapUpValues = z.output<typeof schema>;
export type WrapUpDraft = ReturnType<typeof useWrapUp>;

/**
 * A lesson's wrap-up as it is being typed. A dialog that also ends the lesson calls `validate`
 * before that and `save` after it; one that does not, submits `form`.
 */
export function useWrapUp(lesson: Lesson, initial?: Partial<WrapUpValues>, onSaved?: () => void) {
  const { server } = useServices();
  const mail = useFamilyMail(lesson);
  const inAWeek = shiftDate(dateOf(new Date(), useDateFormats().timeZone), 7);

  /** Resolves with news of the e-mail, if one went. */
  async function store({ sendMail, ...texts }: WrapUpValues): Promise<string | null> {
    const mails = sendMail && mail.possible;
    const hasSomething = initial || mails || texts.summary || texts.homework || texts.notes;
    const target = { lessonId: lesson.id, blanksKeepSaved: !initial };
    if (hasSomething) await server.call(saveWrapUp, { ...texts, ...target });
    if (!mails) return null;
    // Should the mail fail, closing must not warn of losing what is now saved.
    return mail.send().finally(() => form.reset(form.getValues()));
  }

  const sendMail = lesson.kind === 'lesson' && lesson.state === 'live';
  const blank = { summary: '', homework: '', dueDate: inAWeek, notes: '', sendMail };
  const form: SchemaForm<WrapUpValues> = useSchemaForm(
    schema,
    { ...blank, ...initial },
    async (values) => {
      const news = await store(values);
      if (news) showToast(news);
      onSaved?.();
    },
  );
  return {
    form,
    mail,
    hasStudents: lesson.studentIds.length > 0,
    dirty: form.dirty,
    validate: () => form.trigger(undefined, { shouldFocus: true }),
    save: () => store(schema.parse(form.getValues())),
  };
}
