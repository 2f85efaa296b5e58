import * as z from 'zod';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { profileSchema } from '@/domain/accounts/profile';
import { staffSchema, type Staff } from '@/domain/organisation/staff';
import { deviceTimeZone } from '@/services/device/locale';
import { dateFormatsIn, type DateFormats } from '@/services/i18n/dates';

const login = { uid: z.string(), email: z.string(), emailVerified: z.boolean() };

export const sessionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('visitor'), uid: z.null() }),
  z.object({ status: z.literal('guest'), uid: z.string(), boardId: z.string() }),
  /** Signed in, but sign-up has not written the profile yet. */
  z.object({ status: z.literal('newcomer'), ...login }),
  z.object({
    status: z.literal('account'),
    ...login,
    profile: profileSchema,
    staff: staffSchema.nullable(),
  }),
]);

export type Session = z.infer<typeof sessionSchema>;
export type Account = Extract<Session, { status: 'account' }>;

export const VISITOR: Session = { status: 'visitor', uid: null };

/** Null until we know who is here. Components use the hooks below. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

/** Changes in the same render as the navigator, so no screen sees a session it is not meant for. */
export const SessionContext = createContext<Session>(VISITOR);

export const useSession = (): Session => use(SessionContext);

/** For screens whose route admits only accounts. */
export function useAccount(): Account {
  const session = useSession();
  if (session.status !== 'account') throw new Error('This screen is only for accounts.');
  return session;
}

/** Null for anyone who is not a teacher or an admin. */
export function useOptionalStaff(): Staff | null {
  const session = useSession();
  return session.status === 'account' ? session.staff : null;
}

/** For screens whose route admits only teachers. */
export function useStaff(): Staff {
  const staff = useOptionalStaff();
  if (!staff) throw new Error('This screen is only for teachers.');
  return staff;
}

/** Writes dates in the viewer's own time zone. */
export function useDateFormats(): DateFormats {
  const session = useSession();
  return dateFormatsIn(session.status === 'account' ? session.profile.timezone : deviceTimeZone());
}
