export const qaErrors = {} as const
