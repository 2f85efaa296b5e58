import { withTimeout } from '@/services/withTimeout';

const SIGN_IN_TIMEOUT_MS = 15_000;

/** No step of signing in keeps its spinner for longer than this. */
export const inTime = <Result>(work: Promise<Result>) => withTimeout(work, SIGN_IN_TIMEOUT_MS);
