// Where boards are kept on the device. All of a cloud board lies under the account that opened it.

interface Owned {
  uid: string;
  boardId: string;
}

export const projectLog = (projectId: string) => `projectLogs/${projectId}`;

export const accountFolder = (uid: string) => `boards/${uid}`;
export const summariesFolder = (uid: string) => `${accountFolder(uid)}/summaries`;
export const summaryKey = ({ uid, boardId }: Owned) => `${summariesFolder(uid)}/${boardId}`;
export const boardLog = ({ uid, boardId }: Owned) => `${accountFolder(uid)}/logs/${boardId}`;
export const sealKey = (board: Owned, seal: string) => `${boardLog(board)}/seals/${seal}`;

/** A queued commit has the same key in AsyncStorage, for its entry, and in the byte store. */
export const queuesFolder = (uid: string) => `${accountFolder(uid)}/queues`;
export const boardQueue = ({ uid, boardId }: Owned) => `${queuesFolder(uid)}/${boardId}`;

/** The distinct names that come next after `folder` in these keys, sorted. */
export function namesUnder(folder: string, keys: readonly string[]): string[] {
  const inside = keys.filter((key) => key.startsWith(`${folder}/`));
  return [...new Set(inside.flatMap((key) => key.slice(folder.length + 1).split('/', 1)))].sort();
}
