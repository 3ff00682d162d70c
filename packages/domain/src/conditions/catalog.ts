import { ASSEMBLY_KINDS, type AssemblyKind } from "./assemblies"
import {
  CHIMNEY_STACK_CONDITIONS,
  CHIMNEY_TOP_CONDITIONS,
  COPING_CONDITIONS,
  FIREPLACE_CONDITIONS,
  LINTEL_CONDITIONS,
  PIER_CONDITIONS,
  STEPS_CONDITIONS,
} from "./component-conditions"
import type { Condition, ConditionGroup } from "./types"
import {
  BLOCK_WALL_CONDITIONS,
  FOUNDATION_CONDITIONS,
  JOINT_CONDITIONS,
  MOVEMENT_CONDITIONS,
  RETAINING_WALL_CONDITIONS,
  STONE_CONDITIONS,
  SURFACE_CONDITIONS,
  UNIT_CONDITIONS,
  VENEER_CONDITIONS,
} from "./wall-conditions"

export const GOOD_CONDITION_CODE = "good"
export const NOT_ACCESSIBLE_CONDITION_CODE = "not_accessible"

const GENERAL_CONDITIONS: ConditionGroup = {
  title: "General",
  conditions: [
    {
      code: GOOD_CONDITION_CODE,
      title: "Good condition",
      severity: null,
      repair: "",
      quantityUnit: null,
    },
    {
      code: NOT_ACCESSIBLE_CONDITION_CODE,
      title: "Not accessible",
      severity: null,
      repair: "",
      quantityUnit: null,
    },
  ],
}

const ANY_WALL_GROUPS = [JOINT_CONDITIONS, UNIT_CONDITIONS, MOVEMENT_CONDITIONS, SURFACE_CONDITIONS]

const GROUPS_BY_ASSEMBLY_KIND: Record<AssemblyKind, readonly ConditionGroup[]> = {
  wall: ANY_WALL_GROUPS,
  chimney: [CHIMNEY_TOP_CONDITIONS, CHIMNEY_STACK_CONDITIONS, ...ANY_WALL_GROUPS],
  steps: [STEPS_CONDITIONS, UNIT_CONDITIONS, SURFACE_CONDITIONS],
  foundation: [FOUNDATION_CONDITIONS, ...ANY_WALL_GROUPS],
  lintel: [LINTEL_CONDITIONS, JOINT_CONDITIONS, MOVEMENT_CONDITIONS],
  coping: [COPING_CONDITIONS, ...ANY_WALL_GROUPS],
  veneer: [VENEER_CONDITIONS, ...ANY_WALL_GROUPS],
  blockWall: [BLOCK_WALL_CONDITIONS, ...ANY_WALL_GROUPS],
  retainingWall: [RETAINING_WALL_CONDITIONS, ...ANY_WALL_GROUPS],
  stone: [STONE_CONDITIONS, JOINT_CONDITIONS, MOVEMENT_CONDITIONS, SURFACE_CONDITIONS],
  pier: [PIER_CONDITIONS, ...ANY_WALL_GROUPS],
  fireplace: [FIREPLACE_CONDITIONS, UNIT_CONDITIONS, MOVEMENT_CONDITIONS],
}

/** Returns the conditions offered for `assemblyKind`: general ones, then the most specific. */
export function listConditionGroups(assemblyKind: AssemblyKind): ConditionGroup[] {
  return [GENERAL_CONDITIONS, ...GROUPS_BY_ASSEMBLY_KIND[assemblyKind]]
}

const ALL_GROUPS = [...new Set(ASSEMBLY_KINDS.flatMap(listConditionGroups))]

/** Every condition of the catalog, once. */
export const CONDITIONS: readonly Condition[] = ALL_GROUPS.flatMap((group) => group.conditions)

export function findCondition(code: string | null): Condition | undefined {
  return CONDITIONS.find((condition) => condition.code === code)
}

/** Returns the slug of the reference article that explains the condition. */
export function findConditionArticleSlug(code: string | null): string | undefined {
  const condition = findCondition(code)
  if (!condition) return undefined
  const group = ALL_GROUPS.find(({ conditions }) => conditions.includes(condition))
  return condition.articleSlug ?? group?.articleSlug
}
