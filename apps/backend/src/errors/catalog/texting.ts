export const textingErrors = {} as const
