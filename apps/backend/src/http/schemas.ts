import { z } from "zod"

export const idSchema = z.guid("Expected a UUID").toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })
export const emptySchema = z.object({})

/** A calendar day such as `2027-01-31`. PostgreSQL has no year 0. */
export const daySchema = z.iso
  .date()
  .refine((day) => !day.startsWith("0000"), "Expected a year after 0000")

/** An ISO 8601 time in a response. The database column guarantees the format, so it is not checked again. */
export const timestampSchema = z.string().meta({ format: "date-time" })

export const authorshipShape = {
  createdBy: z.string().nullable(),
  createdByName: z.string().nullable(),
  createdAt: timestampSchema,
}

export const problemSchema = z
  .object({
    status: z.number(),
    code: z.string(),
    title: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: "Problem" })
