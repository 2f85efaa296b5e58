import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { updateBoard } from '@/domain/library/contracts';
import { hasActivePlan } from '@/domain/organisation/practice';
import { managesTeam } from '@/domain/organisation/staff';
import type { Board } from '@/domain/sharing/board';
import { BoardCard, type useBoardActions } from '@/features/boards';
import { useServerCall } from '@/services/api/hooks';
import { useStaff } from '@/state/session';
import { showError } from '@/state/toast';

interface TemplateCardProps {
  template: Board;
  actions: ReturnType<typeof useBoardActions>;
}

export function TemplateCard({ template, actions }: TemplateCardProps) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const staff = useStaff();
  const update = useServerCall(updateBoard);
  const { id: boardId, sharedWithTeam } = template;
  const mine = template.ownerId === staff.member.id;
  const mayEdit = mine || managesTeam(staff);

  const toggleSharing = () =>
    update.mutate(
      { boardId, change: 'share', sharedWithTeam: !sharedWithTeam },
      { onError: showError },
    );

  return (
    <BoardCard
      board={template}
      badge={
        sharedWithTeam &&
        hasActivePlan(staff.practice) && {
          label: t(mine ? 'templates.shared' : 'templates.fromTeam'),
          tone: 'positive',
        }
      }
      actions={[
        {
          label: t('templates.schedule'),
          icon: CalendarPlus,
          onPress: () => navigation.navigate('ScheduleLesson', { templateId: boardId }),
        },
        mayEdit && { label: t('common:edit'), icon: Pencil, onPress: () => actions.open(boardId) },
        mayEdit && actions.renameItem(template),
        actions.duplicateItem(template),
        managesTeam(staff) && {
          label: t(sharedWithTeam ? 'templates.unshare' : 'templates.share'),
          description: sharedWithTeam ? undefined : t('templates.shareHint'),
          icon: Users,
          onPress: toggleSharing,
        },
        mayEdit && actions.deleteItem(template),
      ]}
    />
  );
}
