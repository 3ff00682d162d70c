import { Command } from "commander"

import { runEntryPoint } from "../run-entry-point"
import { createCompanyCommand } from "./create-company"
import { evaluateScanCommand } from "./evaluate-scan"
import { importAddressesCommand } from "./import-addresses"
import { importTilesCommand } from "./import-tiles"
import { issueReceiptCommand } from "./issue-receipt"

const program = new Command("wythe").description("Operator commands of the Wythe server")
program.addCommand(createCompanyCommand)
program.addCommand(evaluateScanCommand)
program.addCommand(importTilesCommand)
program.addCommand(importAddressesCommand)
program.addCommand(issueReceiptCommand)

runEntryPoint(() => program.parseAsync())
