import { isAdmin, mayChange, seesTeam, type Staff } from '../organisation/staff';

/** Reads every payer's ledger. Without a plan, a centre's admin keeps only their own students'. */
export const seesWholeLedger = (staff: Staff) =>
  seesTeam(staff) || (isAdmin(staff) && !staff.practice.isCentre);

export const mayPostFor = (staff: Staff, payer: { teacherIds: readonly string[] }) =>
  isAdmin(staff) && (!staff.practice.isCentre || mayChange(staff, payer.teacherIds));
