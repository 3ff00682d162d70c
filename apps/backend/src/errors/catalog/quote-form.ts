export const quoteFormErrors = {} as const
