// A worker thread does not inherit its parent's TypeScript loader, so when the server runs from
// source it starts here. The build writes the compiled worker.ts under this file's name.
import { tsImport } from "tsx/esm/api"

export const { runAnalysisTask } = await tsImport("./worker.ts", import.meta.url)
