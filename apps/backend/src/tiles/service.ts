import { promisify } from "node:util"
import { gunzip } from "node:zlib"

import { and, desc, eq } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { addressSources } from "../places/tables"
import type { MapSources, TileParams } from "./schemas"
import { tiles, tileSources } from "./tables"

/** Where extracts overlap, the latest import has the tile. */
export async function findTile(
  { transaction }: CompanyContext,
  { z, x, y }: TileParams,
): Promise<Buffer | null> {
  const [tile] = await transaction
    .select({ gzippedData: tiles.gzippedData })
    .from(tiles)
    .innerJoin(tileSources, eq(tileSources.id, tiles.sourceId))
    .where(and(eq(tiles.z, z), eq(tiles.x, x), eq(tiles.y, y)))
    .orderBy(desc(tileSources.importedAt))
    .limit(1)
  return tile ? promisify(gunzip)(tile.gzippedData) : null
}

export async function getMapSources({ transaction }: CompanyContext): Promise<MapSources> {
  const creditRows = await transaction
    .selectDistinct({ credit: addressSources.credit })
    .from(addressSources)
    .orderBy(addressSources.credit)
  return {
    tileSources: await transaction.select().from(tileSources).orderBy(desc(tileSources.importedAt)),
    addressCredits: creditRows.map((row) => row.credit),
  }
}
