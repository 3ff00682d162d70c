import { createHash } from "node:crypto"
import { readFile } from "node:fs/promises"
import { join } from "node:path"

import Papa from "papaparse"
import { z } from "zod"

export const SPLITS = ["training", "validation", "test"] as const
export type Split = (typeof SPLITS)[number]

const manifestRowSchema = z.object({
  file: z.string(),
  source: z.string(),
  group: z.string(),
  labels: z.enum(["crack", "no_visible_crack", "scene"]),
  mask: z.string(),
  boxes: z.string(),
})
type ManifestRow = z.infer<typeof manifestRowSchema>

/** Fractions of the photo's width and height. */
export type Box = { centerX: number; centerY: number; width: number; height: number }

export type ManifestEntry = {
  path: string
  source: string
  group: string
  label: ManifestRow["labels"]
  maskPath: string | null
  boxes: Box[]
  split: Split
}

// A hash would divide five sites of very unequal size badly.
const SPLIT_BY_GROUP: Record<string, Split> = {
  marin_site_a: "training",
  marin_site_b: "training",
  marin_site_g: "training",
  marin_site_h: "validation",
  marin_site_c: "test",
}

/** All photos of one wall or site share a split. A source named "held_out_*" is only tested on. */
export function assignSplit({ source, group }: Pick<ManifestRow, "source" | "group">): Split {
  if (source.startsWith("held_out_")) return "test"
  const percentile = createHash("sha256").update(group).digest().readUInt32BE() % 100
  const hashedSplit = percentile < 64 ? "training" : percentile < 80 ? "validation" : "test"
  return SPLIT_BY_GROUP[group] ?? hashedSplit
}

function parseBox(text: string): Box {
  const [centerX = 0, centerY = 0, width = 0, height = 0] = text.trim().split(" ").map(Number)
  return { centerX, centerY, width, height }
}

async function readManifest(dataDirectory: string): Promise<ManifestEntry[]> {
  const csv = await readFile(join(dataDirectory, "manifest.csv"), "utf8")
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true })
  return z
    .array(manifestRowSchema)
    .parse(data)
    .map((row) => ({
      path: join(dataDirectory, row.file),
      source: row.source,
      group: row.group,
      label: row.labels,
      maskPath: row.mask === "" ? null : join(dataDirectory, row.mask),
      boxes: row.boxes === "" ? [] : row.boxes.split(";").map(parseBox),
      split: assignSplit(row),
    }))
}

export async function listEntries(
  dataDirectories: string[],
  split: Split,
): Promise<ManifestEntry[]> {
  const manifests = await Promise.all(dataDirectories.map(readManifest))
  return manifests.flat().filter((entry) => entry.split === split)
}
