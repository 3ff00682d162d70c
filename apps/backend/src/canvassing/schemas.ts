import { VISIT_OUTCOMES, visitNoteSchema } from "@wythe/domain/canvassing"
import { z } from "zod"

import { authorshipShape, idSchema } from "../http/schemas"

export const visitSchema = z
  .object({ id: z.string(), outcome: z.enum(VISIT_OUTCOMES), note: z.string(), ...authorshipShape })
  .meta({ id: "CanvassVisit" })

export const newVisitSchema = z.object({
  id: idSchema,
  outcome: z.enum(VISIT_OUTCOMES),
  note: visitNoteSchema.default(""),
})

export type Visit = z.infer<typeof visitSchema>
export type NewVisit = z.infer<typeof newVisitSchema>
