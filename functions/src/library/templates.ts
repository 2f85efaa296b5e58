import { AppError } from '@/domain/errors';
import { hasActivePlan } from '@/domain/organisation/practice';
import type { Staff } from '@/domain/organisation/staff';
import type { Board } from '@/domain/sharing/board';
import { findBoard } from '../lib/rows';
import { assertMayChange } from '../lib/staff';

/** A board of this practice that the caller works on, or a template that their centre shares. */
export async function requireCopyable(staff: Staff, boardId: string): Promise<Board> {
  const board = await findBoard(boardId);
  if (board?.practiceId !== staff.practice.id) throw new AppError('notAllowed');
  const isTeams = board.sharedWithTeam && board.ownerId !== staff.member.id;
  if (!isTeams) assertMayChange(staff, [board.ownerId]);
  else if (!hasActivePlan(staff.practice)) throw new AppError('planInactive');
  return board;
}

export async function requireTemplate(staff: Staff, templateId: string): Promise<Board> {
  const template = await requireCopyable(staff, templateId);
  if (!template.isTemplate) throw new AppError('notFound');
  return template;
}
