import { openAsBlob } from "node:fs"
import { gzipSync } from "node:zlib"

import { Compression, type Header, PMTiles, tileIdToZxy, TileType } from "pmtiles"
import { z } from "zod"

import { OperatorError } from "../config"

export type Tile = { z: number; x: number; y: number; gzippedData: Buffer }

export type TileArchive = {
  coverage: { west: number; south: number; east: number; north: number; maxZoom: number }
  readTiles: () => AsyncGenerator<Tile>
}

const metadataSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })).catch([]) })
const REQUIRED_LAYERS = ["earth", "roads"]

async function* readDirectory(
  archive: PMTiles,
  header: Header,
  offset: number,
  length: number,
): AsyncGenerator<Tile> {
  for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
    if (entry.runLength === 0) {
      yield* readDirectory(archive, header, header.leafDirectoryOffset + entry.offset, entry.length)
      continue
    }
    const { data } = await archive.source.getBytes(
      header.tileDataOffset + entry.offset,
      entry.length,
    )
    const gzippedData =
      header.tileCompression === Compression.Gzip ? Buffer.from(data) : gzipSync(data)
    // A run is a series of tiles with the same content, such as open water.
    for (let index = 0; index < entry.runLength; index += 1) {
      const [zoom, x, y] = tileIdToZxy(entry.tileId + index)
      yield { z: zoom, x, y, gzippedData }
    }
  }
}

async function readHeader(archive: PMTiles, filePath: string): Promise<Header> {
  try {
    return await archive.getHeader()
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error)
    throw new OperatorError(`${filePath} is not a PMTiles version 3 file (${cause}).`)
  }
}

/** Opens a PMTiles file, and refuses one that the map's style could not draw. */
export async function openTileArchive(filePath: string): Promise<TileArchive> {
  const file = await openAsBlob(filePath)
  const archive = new PMTiles({
    getKey: () => filePath,
    getBytes: async (offset, length) => ({
      data: await file.slice(offset, offset + length).arrayBuffer(),
    }),
  })
  const header = await readHeader(archive, filePath)
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > file.size)
    throw new OperatorError(`${filePath} is incomplete: it ends before its last tile.`)
  if (
    header.tileType !== TileType.Mvt ||
    ![Compression.Gzip, Compression.None].includes(header.tileCompression)
  )
    throw new OperatorError(`${filePath} must hold vector tiles (MVT), gzipped or uncompressed.`)

  const layerNames = metadataSchema
    .parse(await archive.getMetadata())
    .vector_layers.map((layer) => layer.id)
  const missingLayers = REQUIRED_LAYERS.filter((layerName) => !layerNames.includes(layerName))
  if (missingLayers.length > 0)
    throw new OperatorError(
      `${filePath} is not a Protomaps basemap: it has no ${missingLayers.join(" or ")} layer.`,
    )

  return {
    coverage: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
      maxZoom: header.maxZoom,
    },
    readTiles: () =>
      readDirectory(archive, header, header.rootDirectoryOffset, header.rootDirectoryLength),
  }
}
