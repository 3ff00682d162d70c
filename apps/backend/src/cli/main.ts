import { Command } from "commander"

import { runEntryPoint } from "../run-entry-point"
import { createCompanyCommand } from "./create-company"

const program = new Command("wythe").description("Operator commands of the Wythe server")
program.addCommand(createCompanyCommand)

runEntryPoint(() => program.parseAsync())
