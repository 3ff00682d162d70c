import { Command } from "commander"

export const evaluateScanCommand = new Command("evaluate-scan")
