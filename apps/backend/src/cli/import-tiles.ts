import { Command } from "commander"

export const importTilesCommand = new Command("import-tiles")
