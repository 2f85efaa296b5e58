import { wait } from '../wait';

/** Lets other work run in Node, where scripts and simulations open boards too. */
export const nextTurn = () => wait(0);
