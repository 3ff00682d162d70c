import { networkInterfaces } from "node:os"
import { join } from "node:path"

import { resolveResourcePath } from "../src/resource-path"
import { DEFAULT_DATABASE_URL } from "./databases"

export const DEV_SECRET = "development-only-secret-0123456789abcdef"
export const DEV_DATA_DIRECTORY = resolveResourcePath("dev/.data")

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address
}

/** The settings that development uses where the environment sets none. */
export function createDevEnvironment(port: number): Record<string, string> {
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    APP_SECRET: DEV_SECRET,
    PUBLIC_URL: `http://localhost:${port}`,
    LOG_LEVEL: "warn",
    STORAGE_DIRECTORY: join(DEV_DATA_DIRECTORY, "storage"),
    OUTBOUND_ALLOWED_ADDRESSES: "127.0.0.1",
  }
}
