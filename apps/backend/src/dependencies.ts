import type { Logger } from "pino"

import { type Auth, createAuth } from "./auth/better-auth"
import type { Config } from "./config"
import { createDatabase, type Database } from "./db/database"
import { createExtractor } from "./extraction/create-extractor"
import type { Extractor } from "./extraction/types"
import { createLogger } from "./logger"
import { createMailer, type Mailer } from "./mail/mailer"
import { createScanAnalyzer } from "./scan-analysis/create-scan-analyzer"
import type { ScanAnalyzer } from "./scan-analysis/types"
import { createStorage } from "./storage/create-storage"
import type { FileStorage } from "./storage/file-storage"
import { ChangeListener } from "./sync/change-listener"

export type Dependencies = {
  config: Config
  logger: Logger
  /** Sees every company. Use `runInCompany` for anything that belongs to one. */
  database: Database
  auth: Auth
  storage: FileStorage
  /** Null when SMTP_URL is unset. */
  mailer: Mailer | null
  extractor: Extractor
  scanAnalyzer: ScanAnalyzer
  changeListener: ChangeListener
}

export async function createDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL)
  const database = createDatabase(config.DATABASE_URL, logger)
  const mailer = createMailer(config)
  return {
    config,
    logger,
    database,
    auth: createAuth({ config, database, logger, mailer }),
    storage: await createStorage(config),
    mailer,
    extractor: createExtractor(),
    scanAnalyzer: createScanAnalyzer(),
    changeListener: new ChangeListener(config.DATABASE_URL, logger),
  }
}
