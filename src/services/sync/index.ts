import type { Backend } from '../firebase/backend';

export type BoardService = object;

export const createBoardService = (_backend: Backend): BoardService => ({});
