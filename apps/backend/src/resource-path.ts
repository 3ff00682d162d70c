import { fileURLToPath } from "node:url"

/**
 * Returns the absolute path of a file that ships with the server, given relative to its package.json.
 * This module and the built bundles are both one directory below that.
 */
export function resolveResourcePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url))
}
