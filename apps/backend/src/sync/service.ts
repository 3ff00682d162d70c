import { and, desc, gt, lte, type SQL } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { MemberContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError } from "../errors/api-error"
import { leads } from "../leads/tables"
import type { Change, EntityType } from "./record-changes"
import type { ChangePage } from "./schemas"
import { readSummaries } from "./summaries"
import { ENTITY_TYPES, recordAliases, syncChanges, syncCounters } from "./tables"

const PAGE_SIZE = 2000
const RECENT_LEAD_COUNT = 50
const REVIEWER_ENTITY_TYPES: readonly EntityType[] = ["qaRecord", "company"]
const CURSOR_PATTERN = /^([\w-]+):(\d+)$/

function parseCursor(
  cursor: string | undefined,
  counter: { epoch: string; version: number },
): number {
  if (!cursor) return 0
  const [, epoch, version] = CURSOR_PATTERN.exec(cursor) ?? []
  if (epoch !== counter.epoch || Number(version) > counter.version)
    throw new ApiError("cursor_unknown")
  return Number(version)
}

async function createTombstones(
  { transaction }: MemberContext,
  changes: Change[],
): Promise<ChangePage["tombstones"]> {
  if (changes.length === 0) return []
  const ids = changes.map((change) => change.id)
  const aliases = await transaction
    .select()
    .from(recordAliases)
    .where(matchesAny(recordAliases.aliasId, ids))
  const targetIdByAliasId = new Map(aliases.map((alias) => [alias.aliasId, alias.targetId]))
  return changes.map((change) => ({
    ...change,
    mergedIntoId: targetIdByAliasId.get(change.id) ?? null,
  }))
}

async function listRecentLeads({ transaction }: MemberContext): Promise<Change[]> {
  const rows = await transaction
    .select({ id: leads.id })
    .from(leads)
    .orderBy(desc(leads.lastActivityAt))
    .limit(RECENT_LEAD_COUNT)
  return rows.map(({ id }) => ({ entityType: "lead", id }))
}

export async function readChangePage(
  context: MemberContext,
  cursor: string | undefined,
): Promise<ChangePage> {
  const { transaction, user } = context
  const counter = getOnlyRow(await transaction.select().from(syncCounters))
  const entityTypes = user.role === "reviewer" ? REVIEWER_ENTITY_TYPES : ENTITY_TYPES
  const isAfter = (version: number): SQL | undefined =>
    and(
      gt(syncChanges.version, version),
      lte(syncChanges.version, counter.version),
      matchesAny(syncChanges.entityType, entityTypes),
    )

  const changes = await transaction
    .select({
      entityType: syncChanges.entityType,
      id: syncChanges.entityId,
      version: syncChanges.version,
    })
    .from(syncChanges)
    .where(isAfter(parseCursor(cursor, counter)))
    .orderBy(syncChanges.version)
    .limit(PAGE_SIZE)
  const lastVersion = changes[PAGE_SIZE - 1]?.version ?? counter.version
  const remainingCount =
    lastVersion < counter.version ? await transaction.$count(syncChanges, isAfter(lastVersion)) : 0

  // The feed starts with the oldest change, but a device first shows the top of the leads list.
  const includesRecentLeads = !cursor && remainingCount > 0 && entityTypes.includes("lead")
  const recentLeads = includesRecentLeads ? await listRecentLeads(context) : []
  const summaries = await readSummaries(context, [...changes, ...recentLeads])
  const foundKeys = new Set(
    Object.entries(summaries).flatMap(([entityType, list]) =>
      list.map(({ id }) => `${entityType}:${id}`),
    ),
  )
  const missingRecords = changes.filter(
    ({ entityType, id }) => entityType in summaries && !foundKeys.has(`${entityType}:${id}`),
  )
  return {
    summaries,
    invalidations: changes.filter(({ entityType }) => !(entityType in summaries)),
    tombstones: await createTombstones(context, missingRecords),
    cursor: `${counter.epoch}:${lastVersion}`,
    hasMore: remainingCount > 0,
    remainingCount,
  }
}
