/** Only a browser keeps its history when the app starts again. */
export const noteDialogEntries = (_count: number): (() => void) | undefined => undefined;

export const leaveDialogEntries = (): Promise<unknown> | undefined => undefined;
