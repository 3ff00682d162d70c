import { readFile, writeFile } from "node:fs/promises"

import { createOpenApiDocument } from "../src/http/openapi"
import { resolveResourcePath } from "../src/resource-path"
import { routes } from "../src/routes"

const documentPath = resolveResourcePath("openapi.json")
const documentText = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`

if (!process.argv.includes("--check")) {
  await writeFile(documentPath, documentText)
} else if ((await readFile(documentPath, "utf8")) !== documentText) {
  console.error("apps/backend/openapi.json is stale. Run `npm run generate`.")
  process.exitCode = 1
}
