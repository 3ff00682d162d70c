export const handoffErrors = {} as const
