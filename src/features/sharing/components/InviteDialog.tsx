import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorBanner, Loaded } from '@/components';
import { Button, Field, Segmented, Text } from '@/design-system';
import type { CodeLife } from '@/domain/sharing/inviteCode';
import { confirm } from '@/state/confirm';
import { useInviteCodes } from '../hooks/useInviteCodes';
import { CodeCard } from './CodeCard';

const LIVES: readonly CodeLife[] = ['term', 'day'];

interface InviteDialogProps {
  boardId: string;
  lessonId?: string;
  onClose: () => void;
}

export function InviteDialog({ boardId, lessonId, onClose }: InviteDialogProps) {
  const { t } = useTranslation('sharing');
  const { query, codes, create, isCreating, failure } = useInviteCodes(boardId, lessonId);
  const [lasts, setLasts] = useState<CodeLife>('term');
  const hasOpenCode = codes.some(({ closed }) => !closed);
  const lives = LIVES.map((value) => ({ value, label: t(`invite.${value}`) }));

  async function createForNotebook() {
    const question = {
      title: t('invite.replaceQuestion'),
      message: t('invite.replaceMessage'),
      confirmLabel: t('invite.replaceConfirm'),
    };
    if (codes.length === 0 || (await confirm(question))) create(lasts);
  }

  return (
    <Dialog title={t('invite.title')} onClose={onClose}>
      <Loaded query={query}>
        {({ board: { title, notebookOf } }) => (
          <>
            <Text color="muted">{t(notebookOf ? 'invite.notebookIntro' : 'invite.intro')}</Text>
            {codes.map((invite) => (
              <CodeCard key={invite.code} invite={invite} boardTitle={title} />
            ))}
            {notebookOf && !hasOpenCode && (
              <Field label={t('invite.lasts')}>
                <Segmented
                  label={t('invite.lasts')}
                  choices={lives}
                  value={lasts}
                  onChange={setLasts}
                />
              </Field>
            )}
            <ErrorBanner error={failure} />
            {!(notebookOf && hasOpenCode) && (
              <Button
                variant={hasOpenCode ? 'quiet' : 'primary'}
                icon={Plus}
                label={t(hasOpenCode ? 'invite.another' : 'invite.create')}
                busy={isCreating}
                onPress={() => (notebookOf ? createForNotebook() : create('day'))}
              />
            )}
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
