import { wait } from '../wait';

/** Lets waiting touches and frames be handled. */
export const nextTurn = () => wait(0);
