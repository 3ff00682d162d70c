import { Command } from "commander"

export const issueReceiptCommand = new Command("issue-receipt")
