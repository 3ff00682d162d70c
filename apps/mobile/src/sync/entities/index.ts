import type { CompanyQuery } from "./define"
import { leadEntity } from "./lead"
import { propertyEntity } from "./property"

/** Keyed by the change feed's `entityType`. Lists load from the cache in this order. */
export const entities = {
  lead: leadEntity,
  property: propertyEntity,
}

/** Company queries that must work offline before any screen has shown them. */
export const prefetchedCompanyQueries: CompanyQuery<unknown>[] = []
