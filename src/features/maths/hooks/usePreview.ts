import { useLatestResult } from '@/components/useLatestResult';
import type { Draft } from '@/domain/board';
import { figureData } from '@/domain/maths/figure';
import type { MathsSource } from '@/domain/maths/source';
import { drawMaths } from '@/services/maths';
import { wait } from '@/services/wait';

/** Long enough that a half-typed command is rarely complained about. */
const PAUSE_MS = 180;

export interface Preview {
  data: Draft<'figure'>['data'] | null;
  error: unknown;
  waiting: boolean;
}

/** Draws the source at each pause in typing. Undefined is a form that is not filled in yet. */
export function usePreview(source: MathsSource | undefined): Preview {
  const { result, error } = useLatestResult(
    source ? JSON.stringify(source) : null,
    async (isWanted) => {
      await wait(PAUSE_MS);
      return source && isWanted() ? figureData(source, await drawMaths(source)) : null;
    },
  );
  return source
    ? { data: result, error, waiting: !error }
    : { data: null, error: null, waiting: false };
}
