import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Transfer } from '@/services/media';

/** Long work that reports its progress, and is cancelled when its view closes. */
export function useJob<Input>(work: (input: Input, job: Transfer) => Promise<void>) {
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn(input: Input) {
      running.current = new AbortController();
      setProgress(0);
      return work(input, { signal: running.current.signal, onProgress: setProgress });
    },
  });
  return { start: mutate, busy: isPending, error, input: variables, progress };
}
