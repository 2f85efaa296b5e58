import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { hasCode } from '@/domain/errors';
import { markHomework } from '@/domain/wrapUp/contracts';
import { useNow } from '@/components/useNow';
import { useServices } from '@/services/context';
import type { Server } from '@/services/firebase/server';
import { useOnline } from '@/state/connection';
import { useAccount } from '@/state/session';
import { showError } from '@/state/toast';

interface Mark {
  uid: string;
  wrapUpId: string;
  done: boolean;
}

const useUnsent = create(
  persist(() => ({ marks: [] as Mark[] }), {
    name: 'homeworkMarks',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

let sending = false;

async function sendOldest(server: Server, uid: string) {
  const mark = useUnsent.getState().marks.find((unsent) => unsent.uid === uid);
  if (!mark || sending) return;
  sending = true;
  const failure = await server.call(markHomework, mark).catch((error: unknown) => error);
  sending = false;
  if (hasCode(failure, 'offline', 'timedOut')) return;
  if (failure) showError(failure);
  useUnsent.setState(({ marks }) => ({ marks: marks.filter((unsent) => unsent !== mark) }));
}

/** Homework can be done offline, so a mark waits on the device until the server has it. */
export function useHomeworkMarks() {
  const { server } = useServices();
  const { uid } = useAccount();
  const marks = useUnsent((unsent) => unsent.marks);
  const online = useOnline();
  const minute = useNow();
  useEffect(() => void sendOldest(server, uid), [server, uid, marks, online, minute]);

  return {
    unsentFor: (wrapUpId: string) =>
      marks.findLast((mark) => mark.uid === uid && mark.wrapUpId === wrapUpId),
    mark: (wrapUpId: string, done: boolean) =>
      useUnsent.setState((unsent) => ({ marks: [...unsent.marks, { uid, wrapUpId, done }] })),
  };
}
