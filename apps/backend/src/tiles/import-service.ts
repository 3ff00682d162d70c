import { eq } from "drizzle-orm"

import { type Database, getOnlyRow } from "../db/database"
import { tiles, tileSources } from "./tables"
import type { Tile, TileArchive } from "./tile-archive"

export type TileImportReport = TileArchive["coverage"] & { sourceName: string; tileCount: number }

const BATCH_SIZE = 200

/** Replaces the source `sourceName` with the tiles of `archive`. The map shows the earlier ones until it succeeds. */
export function importTiles(
  database: Database,
  archive: TileArchive,
  { sourceName, onProgress }: { sourceName: string; onProgress?: (tileCount: number) => void },
): Promise<TileImportReport> {
  return database.transaction(async (transaction) => {
    await transaction.delete(tileSources).where(eq(tileSources.name, sourceName))
    const source = getOnlyRow(
      await transaction
        .insert(tileSources)
        .values({ name: sourceName, ...archive.coverage })
        .returning(),
    )

    let tileCount = 0
    const insertTiles = async (batch: Tile[]): Promise<void> => {
      await transaction
        .insert(tiles)
        .values(batch.map((tile) => ({ ...tile, sourceId: source.id })))
      tileCount += batch.length
      onProgress?.(tileCount)
    }
    const batch: Tile[] = []
    for await (const tile of archive.readTiles()) {
      if (batch.push(tile) === BATCH_SIZE) await insertTiles(batch.splice(0))
    }
    if (batch.length > 0) await insertTiles(batch)
    return { sourceName, tileCount, ...archive.coverage }
  })
}
