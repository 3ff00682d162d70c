import { randomUUID } from "node:crypto"

import type { TestProject } from "vitest/node"

import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from "../dev/databases"
import { migrateDatabase } from "../src/db/migrate"

declare module "vitest" {
  export interface ProvidedContext {
    templateDatabaseUrl: string
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `wythe_test_${randomUUID().slice(0, 8)}`,
  )
  await createDatabaseIfMissing(databaseUrl)
  await migrateDatabase(databaseUrl)
  project.provide("templateDatabaseUrl", databaseUrl)
  return () => dropDatabase(databaseUrl)
}
