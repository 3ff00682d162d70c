import { LOCATION_PRECISIONS, MAX_ADDRESS_LENGTH } from "@wythe/domain/addresses"
import { z } from "zod"

export const placeQuerySchema = z.object({
  q: z.string().max(MAX_ADDRESS_LENGTH, `Use at most ${MAX_ADDRESS_LENGTH} characters`),
})

export const placeSchema = z
  .object({
    kind: z.enum(["property", "address", "street", "completion"]).meta({
      description:
        "property: the company has it. address: a house on a known street. street: a known street, for text without a house number. completion: the typed street with a town and ZIP code.",
    }),
    address: z.string(),
    postalCode: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullable(),
    propertyId: z.string().nullable(),
  })
  .meta({ id: "Place" })

export const placeListSchema = z.object({ items: z.array(placeSchema) })

export type Place = z.infer<typeof placeSchema>
