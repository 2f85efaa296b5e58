import type { Staff } from '@/domain/organisation/staff';
import { boardPath, boardSchema } from '@/domain/sharing/board';
import type { Filter } from '../firebase/database';
import { staffScope } from './scope';

const MOST_TEMPLATES = 500;

const listed = (where: readonly Filter[], limit: number) =>
  ({
    collection: 'boards',
    schema: boardSchema,
    where: [...where, ['listing', '==', 'listed']],
    orderBy: [['updatedAt', 'desc']],
    limit,
  }) as const;

const ownedBy = (staff: Staff, isTemplate: boolean): Filter[] => [
  ['practiceId', '==', staff.practice.id],
  ['ownerId', '==', staff.member.id],
  ['isTemplate', '==', isTemplate],
];

export const boardById = (boardId: string) => ({
  document: boardPath(boardId),
  schema: boardSchema,
});

export function teacherBoards(staff: Staff, searchKey: string | null, limit: number) {
  const matching: Filter[] = searchKey ? [['searchKeys', 'array-contains', searchKey]] : [];
  return listed([...ownedBy(staff, false), ...matching], limit);
}

/** The boards of a login's lessons, with any tutor. */
export const boardsViewedBy = (uid: string, limit: number) =>
  listed([['viewerIds', 'array-contains', uid]], limit);

export const personalBoards = (uid: string, limit: number) =>
  listed(
    [
      ['practiceId', '==', null],
      ['ownerId', '==', uid],
      ['isTemplate', '==', false],
    ],
    limit,
  );

export const studentBoards = (staff: Staff, studentId: string, limit: number) =>
  listed([...staffScope(staff, 'ownerId'), ['studentIds', 'array-contains', studentId]], limit);

export const ownTemplates = (staff: Staff) => listed(ownedBy(staff, true), MOST_TEMPLATES);

export const teamTemplates = (staff: Staff) =>
  listed(
    [
      ['practiceId', '==', staff.practice.id],
      ['sharedWithTeam', '==', true],
    ],
    MOST_TEMPLATES,
  );
