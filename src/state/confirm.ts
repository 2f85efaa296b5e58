import { create } from 'zustand';
import { afterModalCloses } from '@/services/device/afterModalCloses';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The browser may be undoing a Back as it opens, so it must add nothing to the history. */
  interruptsBack?: boolean;
}

export type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

export const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Asks in a dialog, since `Alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useQuestionStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestionStore.setState({ question: null });
      afterModalCloses(() => resolve(confirmed));
    };
    useQuestionStore.setState({ question: { ...question, answer } });
  });
}
