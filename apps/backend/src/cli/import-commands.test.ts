import { execFile } from "node:child_process"
import { basename, dirname } from "node:path"
import { promisify } from "node:util"

import { beforeAll, expect, test } from "vitest"

import { createAddressCsv, writeTemporaryFile } from "../../test/addresses"
import { createTestDatabase } from "../../test/server"
import { resolveResourcePath } from "../resource-path"

let databaseUrl: string

beforeAll(async () => {
  databaseUrl = await createTestDatabase()
})

function runCommand(commandArguments: string[], cwd?: string) {
  return promisify(execFile)(
    "npm",
    ["run", "--silent", "--prefix", resolveResourcePath("."), "cli", "--", ...commandArguments],
    {
      cwd,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  )
}

test("import-addresses reads a file relative to the operator's directory, and reports its filter", async () => {
  const filePath = await writeTemporaryFile(
    createAddressCsv(
      "-75.39,39.92,10,Elm St,,Media,,PA,19063,,",
      "-74.66,40.35,10,Elm St,,Princeton,,NJ,08540,,",
    ),
    "county.csv",
  )

  const { stdout } = await runCommand(
    ["import-addresses", basename(filePath), "--state", "pa"],
    dirname(filePath),
  )

  expect(JSON.parse(stdout)).toEqual({
    sourceName: "county",
    importedCount: 1,
    streetCount: 1,
    skippedCounts: { outsideFilter: 1 },
  })
})

test("import-tiles names a file that does not exist", async () => {
  await expect(runCommand(["import-tiles", "missing.pmtiles"])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/There is no file at .*missing\.pmtiles/),
  })
})
