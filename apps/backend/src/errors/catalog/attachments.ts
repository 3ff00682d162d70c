export const attachmentErrors = {} as const
