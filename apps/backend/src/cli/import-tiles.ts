import { basename } from "node:path"

import { Command } from "commander"

import { importTiles } from "../tiles/import-service"
import { openTileArchive } from "../tiles/tile-archive"
import { resolveInputFile } from "./resolve-input-file"
import { runWithDatabase } from "./run-with-database"

export const importTilesCommand = new Command("import-tiles")
  .description(
    "Add the streets of a Protomaps extract to the map, replacing an earlier import of the same source",
  )
  .argument("<file>", "a PMTiles file with the Protomaps basemap's layers")
  .option(
    "--source <name>",
    "the source to replace (default: the file's name without its extension)",
  )
  .action(async (file: string, { source }: { source?: string }) => {
    const archive = await openTileArchive(resolveInputFile(file))
    const report = await runWithDatabase((database) =>
      importTiles(database, archive, {
        sourceName: source ?? basename(file, ".pmtiles"),
        onProgress: (tileCount) =>
          console.error(`Stored ${tileCount.toLocaleString("en-US")} tiles`),
      }),
    )
    console.log(JSON.stringify(report))
  })
