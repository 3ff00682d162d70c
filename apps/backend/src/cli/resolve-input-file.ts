import { statSync } from "node:fs"
import { resolve } from "node:path"

import { OperatorError } from "../config"

/** Resolves `filePath` from where the operator typed the command: `npm run --prefix` changes the directory. */
export function resolveInputFile(filePath: string): string {
  const absolutePath = resolve(process.env.INIT_CWD ?? ".", filePath)
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file at ${absolutePath}.`)
  return absolutePath
}
