export const maths = {} as const;
