import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  inviteTeacher,
  removeFromTeam,
  setTeamRole,
  withdrawTeacherInvitation,
} from '@/domain/organisation/contracts';
import type { TeamMember } from '@/domain/organisation/practice';
import { useServices } from '@/services/context';
import { confirm, type Question } from '@/state/confirm';
import { useStaff } from '@/state/session';
import { showError, showToast } from '@/state/toast';

interface Action {
  question?: Question;
  run: () => Promise<unknown>;
  outcome?: string;
}

export function useTeamActions() {
  const { t } = useTranslation('organisation');
  const { server } = useServices();
  const { practice, member: me } = useStaff();
  const practiceId = practice.id;
  const running = useMutation({
    mutationFn: ({ run }: Action) => run(),
    onSuccess: (_result, { outcome }) => showToast(outcome ?? t('team.changed')),
    onError: showError,
  });

  async function perform(action: Action) {
    if (!action.question || (await confirm(action.question))) running.mutate(action);
  }

  const ask = (
    key: 'team.makeAdmin' | 'team.makeTeacher' | 'team.remove' | 'membership.leave',
    name: string,
  ): Question => ({
    title: t(`${key}Title`, { name }),
    message: t(`${key}Message`),
    confirmLabel: t(key),
    destructive: key !== 'team.makeAdmin',
  });

  return {
    busy: running.isPending,
    setRole: ({ id: uid, displayName }: TeamMember, role: TeamMember['role']) =>
      perform({
        question: ask(role === 'admin' ? 'team.makeAdmin' : 'team.makeTeacher', displayName),
        run: () => server.call(setTeamRole, { practiceId, uid, role }),
      }),
    remove: ({ id: uid, displayName }: TeamMember) =>
      perform({
        question: ask('team.remove', displayName),
        run: () => server.call(removeFromTeam, { practiceId, uid }),
      }),
    leave: () =>
      perform({
        question: ask('membership.leave', practice.name),
        run: () => server.call(removeFromTeam, { practiceId, uid: me.id }),
        outcome: t('membership.left', { name: practice.name }),
      }),
    resend: (email: string) =>
      perform({
        run: () => server.call(inviteTeacher, { practiceId, email }),
        outcome: t('invite.sent', { email }),
      }),
    withdraw: (email: string) =>
      perform({
        run: () => server.call(withdrawTeacherInvitation, { practiceId, email }),
        outcome: t('invite.withdrawn'),
      }),
  };
}
