import type { Profile } from '@/domain/accounts/profile';
import type { Staff } from '@/domain/organisation/staff';
import { practiceById, profileOf, teamMemberOf } from '@/services/api/session.api';
import type {
  Database,
  DocumentSnapshot,
  Observer,
  Unsubscribe,
} from '@/services/firebase/database';
import { reportConnection } from './connection';

export type AccountDocuments = { profile: Profile; staff: Staff | null } | null;

// Losing a practice also changes the profile.
const awaitTheChangeThatFollows = () => undefined;

function watchStaff(
  database: Database,
  practiceId: string,
  uid: string,
  listener: (staff: Staff) => void,
): Unsubscribe {
  let parts: { [Part in keyof Staff]?: Staff[Part] | null } = {};
  const learn = (part: typeof parts) => {
    const { practice, member } = (parts = { ...parts, ...part });
    if (practice && member) listener({ practice, member });
  };
  const stops = [
    database.watch(practiceById(practiceId), {
      next: ({ data }) => learn({ practice: data }),
      error: awaitTheChangeThatFollows,
    }),
    database.watch(teamMemberOf(practiceId, uid), {
      next: ({ data }) => learn({ member: data }),
      error: awaitTheChangeThatFollows,
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

const SECOND_LOOK_MS = 3000;

/** A listener that starts just as sign-up writes the profile can miss it, so this looks twice. */
function watchProfile(
  database: Database,
  uid: string,
  observer: Observer<DocumentSnapshot<Profile>>,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop = database.watch(profileOf(uid), {
    error: observer.error,
    next(snapshot) {
      clearTimeout(timer);
      if (!snapshot.data && !snapshot.fromCache) timer = setTimeout(lookAgain, SECOND_LOOK_MS);
      observer.next(snapshot);
    },
  });
  function lookAgain() {
    stop();
    stop = database.watch(profileOf(uid), observer);
  }
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** Reports a profile together with the practice that it names, or null when there is no profile. */
export function watchAccount(
  database: Database,
  uid: string,
  observer: Observer<AccountDocuments>,
): Unsubscribe {
  let profile: Profile | null = null;
  let staff: Staff | null = null;
  let stopStaff: Unsubscribe | undefined;

  const report = () => {
    if (!profile?.practiceId || staff) observer.next(profile && { profile, staff });
  };

  const followPractice = (practiceId: string | null | undefined) => {
    stopStaff?.();
    staff = null;
    if (!practiceId) return;
    stopStaff = watchStaff(database, practiceId, uid, (latest) => {
      staff = latest;
      report();
    });
  };

  const stopProfile = watchProfile(database, uid, {
    next({ data, fromCache }) {
      reportConnection(!fromCache);
      if (fromCache) return;
      const previous = profile;
      profile = data;
      if (data?.practiceId !== previous?.practiceId) followPractice(data?.practiceId);
      report();
    },
    error: observer.error,
  });

  return () => {
    stopProfile();
    stopStaff?.();
    reportConnection(true);
  };
}
