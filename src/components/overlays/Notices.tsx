import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useQuestionStore } from '@/state/confirm';
import { QuestionSheet } from './QuestionSheet';
import { ToastLifetime, ToastView } from './ToastView';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * The toast and the open question. The app and every dialog hold one of these and only the newest
 * draws, since nothing outside a modal shows above it and iOS presents a modal only from the last.
 */
export function Notices({ overDialog = false }: { overDialog?: boolean }) {
  const id = useId();
  const question = useQuestionStore((state) => state.question);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const isNewest = useLayers(({ ids }) => ids.at(-1) === id);
  return (
    <>
      {!overDialog && <ToastLifetime />}
      {isNewest && <ToastView atTop={overDialog} />}
      {isNewest && question && <QuestionSheet question={question} />}
    </>
  );
}
