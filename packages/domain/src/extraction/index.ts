import { z } from "zod"

import { addressSchema } from "../addresses"
import { leadFormSchema, noteBodySchema } from "../leads"

export const MAX_CONVERSATION_LENGTH = 50_000

/** The first line of the activity that holds a pasted conversation. */
export const CONVERSATION_ACTIVITY_TITLE = "Pasted conversation"

export const conversationTextSchema = z
  .string()
  .trim()
  .min(1, "Paste a conversation first")
  .max(MAX_CONVERSATION_LENGTH, "Use at most 50,000 characters. Remove the oldest messages.")

/** The extracted details as the review form holds them. */
export const reviewFormSchema = leadFormSchema.safeExtend({
  address: z
    .string()
    .trim()
    .refine(
      (address) => address === "" || addressSchema.safeParse(address).success,
      "Enter the street address, in at most 300 characters",
    ),
  notes: z
    .string()
    .trim()
    .refine(
      (notes) => notes === "" || noteBodySchema.safeParse(notes).success,
      "Use at most 10,000 characters",
    ),
})

export type ReviewFields = z.infer<typeof reviewFormSchema>

export function formatConversationActivity(text: string): string {
  return `${CONVERSATION_ACTIVITY_TITLE}\n${text}`
}
