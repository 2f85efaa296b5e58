import { hasActivePlan } from '@/domain/organisation/practice';
import { matchesSearch } from '@/domain/search';
import { useBoardLists } from '@/features/boards';
import { ownTemplates, teamTemplates } from '@/services/api/boards.api';
import { useStaff } from '@/state/session';

/** A teacher's own templates, and those that their centre shares while its plan is active. */
export function useTemplates(search = '') {
  const staff = useStaff();
  const withTeam = hasActivePlan(staff.practice);
  const list = useBoardLists(
    [ownTemplates(staff), withTeam ? teamTemplates(staff) : null],
    ({ isTemplate, practiceId, ownerId }) =>
      isTemplate && practiceId === staff.practice.id && (withTeam || ownerId === staff.member.id),
  );
  const data = list.data?.filter(({ title }) => matchesSearch(search, title));
  return { ...list, data, searching: search.trim() !== '' };
}
