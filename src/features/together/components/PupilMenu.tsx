import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components';
import { IconButton } from '@/design-system';
import { scopeSchema } from '@/domain/sharing/board';
import { removeParticipant, setScope } from '@/domain/sharing/contracts';
import type { Member } from '@/domain/sharing/member';
import { useServerCall } from '@/services/api/hooks';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';

/** What the teacher can do about one student or guest. */
export function PupilMenu({ member }: { member: Member }) {
  const { boardId, uid, name } = member;
  const { t } = useTranslation(['together', 'common']);
  const scoping = useServerCall(setScope);
  const removal = useServerCall(removeParticipant);

  async function remove() {
    const confirmed = await confirm({
      title: t('remove.title', { name }),
      message: t(member.via === 'code' ? 'remove.byCode' : 'remove.byAccount'),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    await removal.mutateAsync({ boardId, uid });
    showToast(t('remove.done', { name }));
  }

  if (scoping.isPending || removal.isPending) {
    return <IconButton busy icon={Circle} label={t('common:loading')} />;
  }
  return (
    <MenuButton
      title={name}
      items={[
        ...scopeSchema.options.map((scope) => ({
          label: t(`scopes.${scope}`),
          description: t(`scopeHints.${scope}`),
          icon: scope === member.scope ? CircleCheck : Circle,
          onPress: () => scoping.mutateAsync({ boardId, uid, scope }).catch(showError),
        })),
        {
          label: t('remove.label'),
          icon: UserMinus,
          destructive: true,
          onPress: () => remove().catch(showError),
        },
      ]}
    />
  );
}
