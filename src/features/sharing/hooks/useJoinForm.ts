import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSchemaForm } from '@/components';
import { joinWithCode } from '@/domain/sharing/contracts';
import type { RootParams, ScreenProps } from '@/navigation';
import { useLiveDocument } from '@/services/api/hooks';
import { membershipOf } from '@/services/api/sharing.api';
import { useServices } from '@/services/context';
import { useAskingGuestFirst } from '@/state/guestBoard';
import { useSession } from '@/state/session';

/** The Board route exists only once the session is the new guest's, so this waits for that. */
function useOpenWhenAdmitted(joined: RootParams['Board'] | null): void {
  const navigation = useNavigation<ScreenProps<'Join'>['navigation']>();
  const session = useSession();
  const isAdmitted =
    session.status === 'guest' ? session.boardId === joined?.boardId : session.uid !== null;
  useEffect(() => {
    const [home] = navigation.getState().routeNames;
    if (!joined || !isAdmitted || !home) return;
    navigation.reset({ index: 1, routes: [{ name: home }, { name: 'Board', params: joined }] });
  }, [navigation, joined, isAdmitted]);
}

export function useJoinForm(linkedCode = '') {
  const { server, auth } = useServices();
  const session = useSession();
  const askingGuestFirst = useAskingGuestFirst();
  const [joined, setJoined] = useState<RootParams['Board'] | null>(null);
  useOpenWhenAdmitted(joined);

  const form = useSchemaForm(
    joinWithCode.input,
    { code: linkedCode, displayName: '' },
    async (input) => {
      const { boardId, lessonId, token } = await server.call(joinWithCode, input);
      async function enter() {
        if (token) await auth.signInWithToken(token);
        setJoined(lessonId ? { boardId, lessonId } : { boardId });
      }
      const isSameGuest = session.status === 'guest' && session.boardId === boardId;
      await (isSameGuest ? enter() : askingGuestFirst(enter));
    },
  );

  const guest = useLiveDocument(
    session.status === 'guest' ? membershipOf(session.boardId, session.uid) : null,
  );
  const knownName = session.status === 'account' ? session.profile.displayName : guest.data?.name;
  const { getValues, setValue } = form;
  useEffect(() => {
    if (knownName && !getValues('displayName')) setValue('displayName', knownName);
  }, [knownName, getValues, setValue]);
  useEffect(() => {
    if (linkedCode) setValue('code', linkedCode);
  }, [linkedCode, setValue]);

  const hasJoined = joined !== null;
  return { ...form, hasJoined, busy: form.busy || hasJoined };
}
