import { gzipSync } from "node:zlib"

import { Compression, TileType, zxyToTileId } from "pmtiles"

type ArchiveTile = { z: number; x: number; y: number; data: Buffer; runLength?: number }

const HEADER_LENGTH = 127

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))]
}

/** Entries are in tile id order, and their contents follow each other from offset 0. */
function encodeDirectory(entries: { tileId: number; runLength: number; length: number }[]) {
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map((entry) => entry.runLength),
    ...entries.map((entry) => entry.length),
    ...entries.map((_entry, index) => (index === 0 ? 1 : 0)),
  ]
  return Buffer.from(values.flatMap(encodeVarint))
}

/** Writes a PMTiles version 3 file whose root directory points to one leaf directory. */
export function createTileArchive(
  tiles: ArchiveTile[],
  {
    layerNames = ["earth", "roads"],
    tileType = TileType.Mvt,
    bounds = [-75.5, 39.8, -75.3, 40],
  } = {},
) {
  const entries = tiles
    .map(({ z, x, y, data, runLength = 1 }) => ({
      tileId: zxyToTileId(z, x, y),
      runLength,
      content: gzipSync(data),
    }))
    .map((entry) => ({ ...entry, length: entry.content.length }))
    .sort((first, second) => first.tileId - second.tileId)
  const leafDirectory = encodeDirectory(entries)
  const sections = [
    encodeDirectory([{ tileId: 0, runLength: 0, length: leafDirectory.length }]),
    Buffer.from(JSON.stringify({ vector_layers: layerNames.map((id) => ({ id })) })),
    leafDirectory,
    Buffer.concat(entries.map((entry) => entry.content)),
  ]

  const header = Buffer.alloc(HEADER_LENGTH)
  header.write("PMTiles\u0003")
  let offset = HEADER_LENGTH
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + index * 16)
    header.writeUInt32LE(section.length, 16 + index * 16)
    offset += section.length
  }
  header.set([1, Compression.None, Compression.Gzip, tileType, 0, 15], 96)
  for (const [index, degrees] of bounds.entries())
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4)
  return Buffer.concat([header, ...sections])
}
