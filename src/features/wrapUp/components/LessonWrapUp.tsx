import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allOf, Loaded } from '@/components';
import { Button, Card, Row, Section, Stack, Text } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { mayRun } from '@/domain/organisation/staff';
import { areMailed, type WrapUp } from '@/domain/wrapUp/wrapUp';
import { useOptionalStaff } from '@/state/session';
import { showError, showToast } from '@/state/toast';
import { useFamilyMail } from '../hooks/useFamilyMail';
import { usePrivateNotes, useWrapUpsOf } from '../hooks/useWrapUps';
import { HomeworkList } from './HomeworkList';
import { WrapUpDialog } from './WrapUpDialog';

const PASSAGES = ['summary', 'homework', 'notes'] as const;

function FamilyMail({ lesson, mailed }: { lesson: Lesson; mailed: boolean }) {
  const { t } = useTranslation('wrapUp');
  const { possible, names, send } = useFamilyMail(lesson);
  const sending = useMutation({
    mutationFn: send,
    onSuccess: (news) => showToast(news),
    onError: showError,
  });
  if (!possible) return null;
  return mailed ? (
    <Text variant="caption" color="muted">
      {t('mail.sentTo', { names })}
    </Text>
  ) : (
    <Row>
      <Button
        variant="secondary"
        icon={Mail}
        label={t('mail.send')}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </Row>
  );
}

function WrapUpSection(props: { lesson: Lesson; wrapUps: WrapUp[]; notes: string }) {
  const { lesson, wrapUps, notes } = props;
  const { t } = useTranslation('wrapUp');
  const staff = useOptionalStaff();
  const [editing, setEditing] = useState(false);

  const [saved] = wrapUps;
  const texts = { summary: saved?.summary ?? '', homework: saved?.homework ?? '', notes };
  const written = PASSAGES.filter((passage) => texts[passage]);
  const mailed = saved !== undefined && areMailed(wrapUps);
  const mayEdit = mayRun(staff, lesson);
  if (written.length === 0 && !mayEdit) return null;

  const label = t(written.length > 0 ? 'edit' : 'add');
  return (
    <Section
      title={t('title')}
      action={mayEdit && <Button variant="quiet" label={label} onPress={() => setEditing(true)} />}
    >
      <Card gap="lg">
        {written.length === 0 && <Text color="muted">{t('empty')}</Text>}
        {written.map((passage) => (
          <Stack key={passage} gap="xs">
            <Text variant="label" color="muted">
              {t(`fields.${passage}`)}
            </Text>
            <Text selectable>{texts[passage]}</Text>
          </Stack>
        ))}
        {mayEdit && saved && <FamilyMail lesson={lesson} mailed={mailed} />}
      </Card>
      {texts.homework !== '' && <HomeworkList wrapUps={wrapUps} inLesson />}
      {editing && (
        <WrapUpDialog
          lesson={lesson}
          initial={{
            ...texts,
            ...(saved?.homework && { dueDate: saved.dueDate ?? '' }),
            sendMail: false,
          }}
          alreadyMailed={mailed}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}

function LoadedWrapUp({ lesson }: { lesson: Lesson }) {
  const query = allOf({ wrapUps: useWrapUpsOf(lesson.id), notes: usePrivateNotes(lesson.id) });
  return <Loaded query={query}>{(loaded) => <WrapUpSection lesson={lesson} {...loaded} />}</Loaded>;
}

/** A completed lesson's summary and homework, and for their author its private notes. */
export function LessonWrapUp({ lesson }: { lesson: Lesson }) {
  return lesson.state === 'completed' ? <LoadedWrapUp lesson={lesson} /> : null;
}
