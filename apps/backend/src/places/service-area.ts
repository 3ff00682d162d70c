import {
  calculateDistanceInKilometers,
  type Coordinates,
  parseAddress,
} from "@wythe/domain/addresses"
import { count, desc, ne } from "drizzle-orm"

import { companies } from "../companies/tables"
import type { CompanyContext } from "../db/company-context"
import type { PostalArea, PostalIndex } from "./postal-codes"
import { companyStreets } from "./tables"

/** The ZIP codes that a company works in, the one with the most streets first. */
export type ServiceArea = PostalArea[]

const MAX_POSTAL_AREA_COUNT = 30

/** A company without properties works where its own address is. */
export async function getServiceArea(
  { transaction }: CompanyContext,
  postalIndex: PostalIndex,
): Promise<ServiceArea> {
  const streetRows = await transaction
    .select({ postalCode: companyStreets.postalCode })
    .from(companyStreets)
    .where(ne(companyStreets.postalCode, ""))
    .groupBy(companyStreets.postalCode)
    .orderBy(desc(count()), companyStreets.postalCode)
    .limit(MAX_POSTAL_AREA_COUNT)
  const rows =
    streetRows.length > 0
      ? streetRows
      : (await transaction.select({ address: companies.address }).from(companies)).map((company) =>
          parseAddress(company.address ?? ""),
        )
  return rows.flatMap((row) => postalIndex.areasByCode.get(row.postalCode) ?? [])
}

/** Returns the distance to the nearest ZIP code of `serviceArea`, or 0 when it is empty. */
export function measureKilometersFrom(serviceArea: ServiceArea, target: Coordinates): number {
  if (serviceArea.length === 0) return 0
  return Math.min(...serviceArea.map((area) => calculateDistanceInKilometers(area, target)))
}
