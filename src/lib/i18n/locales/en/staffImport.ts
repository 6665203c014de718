export const staffImport = {} as const;
