export const leadImportErrors = {} as const
