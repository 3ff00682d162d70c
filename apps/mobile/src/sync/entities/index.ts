import type { CompanyQuery } from "./define"
import { inspectionEntity } from "./inspection"
import { leadEntity } from "./lead"
import { propertyEntity } from "./property"
import { qaRecordEntity } from "./qa-record"
import { reportEntity } from "./report"
import { scanEntity } from "./scan"

/** Keyed by the change feed's `entityType`. Lists load from the cache in this order. */
export const entities = {
  lead: leadEntity,
  property: propertyEntity,
  qaRecord: qaRecordEntity,
  scan: scanEntity,
  inspection: inspectionEntity,
  report: reportEntity,
}

/** Company queries that must work offline before any screen has shown them. */
export const prefetchedCompanyQueries: CompanyQuery<unknown>[] = []
