import * as z from 'zod';
import { documentId, instant } from '../fields';
import { MINUTE_MS } from '../time';
import { boardPath } from './board';
import { boardRole } from './member';

const SEAT_COUNT = 20;
export const SEAT_LEASE_MS = 4 * MINUTE_MS;
export const SEAT_RENEWAL_MS = 100_000;

const seatSchema = z.object({ name: z.string(), role: boardRole, since: instant, until: instant });
export type Seat = z.infer<typeof seatSchema>;

/** `boards/{boardId}/room/seats`: who has the board open, by uid. Written only by functions. */
export const roomSchema = z.object({ seats: z.record(documentId, seatSchema).default({}) });
export type Seats = z.infer<typeof roomSchema>['seats'];

export const roomPath = (boardId: string) => `${boardPath(boardId)}/room/seats`;

export const occupied = (seats: Seats, now: number): Seats =>
  Object.fromEntries(Object.entries(seats).filter(([, { until }]) => until.getTime() > now));

/** One seat is kept for the teacher, so a class cannot lock them out. */
export function hasRoomFor(seats: Seats, uid: string, role: Seat['role']): boolean {
  if (Object.hasOwn(seats, uid)) return true;
  const roles = [role, ...Object.values(seats).map((seat) => seat.role)];
  return roles.length <= (roles.includes('teacher') ? SEAT_COUNT : SEAT_COUNT - 1);
}
