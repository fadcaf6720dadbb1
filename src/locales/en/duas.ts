export const duas = {} as const;
