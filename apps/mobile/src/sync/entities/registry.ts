import type { Entity, ListEntity, RecordReference, Summary } from "./define"
import { entities } from "./index"

type Entities = typeof entities

export type EntityType = keyof Entities

export type ListEntityType = {
  [Type in EntityType]: Entities[Type] extends { compareSummaries: unknown } ? Type : never
}[EntityType]

export type SummaryOf<Type extends ListEntityType> = Parameters<
  Entities[Type]["compareSummaries"]
>[0]

export type DetailOf<Type extends EntityType> = Awaited<ReturnType<Entities[Type]["fetchDetail"]>>

export type AnyListEntity = ListEntity<Summary, unknown>

const entitiesByType = new Map<string, Entity<unknown> | AnyListEntity>(Object.entries(entities))

export const listEntitiesByType = new Map<string, AnyListEntity>()
for (const [entityType, entity] of entitiesByType) {
  if ("compareSummaries" in entity) listEntitiesByType.set(entityType, entity)
}

export function getEntity(entityType: string): Entity<unknown> {
  const entity = entitiesByType.get(entityType)
  if (!entity) throw new Error(`entityType "${entityType}" is not in sync/entities/index.ts`)
  return entity
}

export function getRecordKey({ entityType, id }: RecordReference): string {
  return `${entityType}:${id}`
}
