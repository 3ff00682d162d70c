import { z } from "zod"

const MAX_ZOOM = 20
const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_ZOOM)

export const tileParamsSchema = z.object({
  z: z.coerce.number().int().min(0).max(MAX_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
})

export const tileSchema = z.object({
  data: z
    .string()
    .nullable()
    .meta({ description: "A Mapbox Vector Tile in base64, or null where no import has one." }),
})

export const mapSourcesSchema = z
  .object({
    tileSources: z.array(
      z.object({
        id: z.string(),
        west: z.number(),
        south: z.number(),
        east: z.number(),
        north: z.number(),
        maxZoom: z.number(),
      }),
    ),
    addressCredits: z.array(z.string()),
  })
  .meta({ id: "MapSources" })

export type TileParams = z.infer<typeof tileParamsSchema>
export type MapSources = z.infer<typeof mapSourcesSchema>
