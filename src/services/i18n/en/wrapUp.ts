export const wrapUp = {} as const;
