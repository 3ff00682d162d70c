import { conversationTextSchema } from "@wythe/domain/extraction"
import { z } from "zod"

import { idSchema } from "../http/schemas"

export const extractionRequestSchema = z.object({ text: conversationTextSchema })

export const extractionSchema = z
  .object({
    name: z.string().nullable(),
    phoneE164: z.string().nullable(),
    email: z.string().nullable(),
    address: z.string().nullable(),
    workRequest: z.string().nullable(),
    notes: z.string().nullable(),
  })
  .meta({ id: "Extraction" })

export const newConversationSchema = z.object({ id: idSchema, text: conversationTextSchema })

export type Extraction = z.infer<typeof extractionSchema>
export type NewConversation = z.infer<typeof newConversationSchema>
