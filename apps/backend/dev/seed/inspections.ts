import { randomUUID } from "node:crypto"

import { findCondition } from "@wythe/domain/conditions"
import { type FindingFields, getConditionFields } from "@wythe/domain/inspections"

import { createAttachment } from "../../src/attachments/owner-service"
import {
  completeInspection,
  createInspection,
  saveFinding,
} from "../../src/inspections/write-service"
import { storeSeedPhoto } from "./photos"
import type { PictureOptions } from "./pictures"
import type { PropertyIds } from "./properties"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"

type SeedFinding = Pick<FindingFields, "assemblyKind" | "assembly"> &
  Partial<Pick<FindingFields, "location" | "notes" | "quantity">> & {
    conditionCode: string
    pictures?: PictureOptions[]
  }

type SeedInspection = {
  property: keyof PropertyIds
  minutesAgo: number
  /** Omit it for a draft. */
  summary?: string
  findings: SeedFinding[]
}

const SEED_INSPECTIONS: SeedInspection[] = [
  {
    property: "orchard",
    minutesAgo: 3 * DAY,
    summary:
      "The house is sound overall. Water is getting into the chimney through a wide crack and worn joints, and that should be repaired before winter. The rest can wait for spring.",
    findings: [
      {
        assemblyKind: "chimney",
        assembly: "Chimney",
        conditionCode: "crack_wide",
        location: "Above roofline, north face",
        notes: "About 1/4 in. wide, stepping down along the joints. No lean.",
        quantity: 4,
        pictures: [{ material: "brick", defect: "steppedCrack", seed: 1 }],
      },
      {
        assemblyKind: "chimney",
        assembly: "Chimney",
        conditionCode: "joint_eroded",
        location: "Above roofline, west face",
        notes: "Joints are worn back about 3/8 in. on the weather side.",
        quantity: 40,
        pictures: [{ material: "brick", defect: "erodedJoints", seed: 3 }],
      },
      {
        assemblyKind: "wall",
        assembly: "Rear Wall",
        conditionCode: "unit_spalled",
        location: "At downspout",
        notes: "The downspout leaks at its elbow and keeps this patch wet.",
        quantity: 14,
        pictures: [{ material: "brick", defect: "spalls", seed: 2 }],
      },
      {
        assemblyKind: "retainingWall",
        assembly: "Garden Wall",
        conditionCode: "surface_moss",
        location: "Base",
        quantity: 25,
        pictures: [{ material: "stone", defect: "moss", seed: 4 }],
      },
      { assemblyKind: "steps", assembly: "Front Steps", conditionCode: "good" },
    ],
  },
  {
    property: "keswick",
    minutesAgo: 9 * DAY,
    summary:
      "The basement wall has moved. Keep the area beside it clear until an engineer has seen it.",
    findings: [
      {
        assemblyKind: "foundation",
        assembly: "Basement Wall",
        conditionCode: "crack_structural",
        location: "Inside, east face",
        notes: "3/4 in. wide at the top. The owner says it has grown since last spring.",
        quantity: 7,
        pictures: [{ material: "block", defect: "verticalCrack", seed: 6 }],
      },
      {
        assemblyKind: "chimney",
        assembly: "Chimney",
        conditionCode: "not_accessible",
        notes: "Slate roof, too wet to walk.",
      },
    ],
  },
  {
    property: "millrace",
    minutesAgo: 2 * HOUR,
    findings: [
      {
        assemblyKind: "coping",
        assembly: "Parapet",
        conditionCode: "surface_efflorescence",
        location: "Front",
        quantity: 18,
        pictures: [{ material: "buffBrick", defect: "efflorescence", seed: 5 }],
      },
      {
        assemblyKind: "coping",
        assembly: "Parapet",
        conditionCode: "coping_open_joints",
        location: "Front",
        quantity: 22,
      },
    ],
  },
]

function createFindingFields({
  assemblyKind,
  assembly,
  conditionCode,
  location = "",
  notes = "",
  quantity = null,
}: SeedFinding): FindingFields {
  const condition = findCondition(conditionCode)
  if (!condition) throw new Error(`conditionCode ${conditionCode} is not in the catalog`)
  return { ...getConditionFields(condition), assemblyKind, assembly, location, notes, quantity }
}

async function seedInspection(
  seed: SeedContext,
  propertyId: string,
  { minutesAgo, summary, findings }: SeedInspection,
): Promise<void> {
  const findingsWithFiles = await Promise.all(
    findings.map(async (finding) => ({
      fields: createFindingFields(finding),
      files: await Promise.all(
        (finding.pictures ?? []).map((picture) => storeSeedPhoto(seed, picture)),
      ),
    })),
  )
  await runInPast(seed, "field", minutesAgo, async (context) => {
    const { id } = await createInspection(context, { id: randomUUID(), propertyId })
    for (const { fields, files } of findingsWithFiles) {
      const finding = await saveFinding(context, id, randomUUID(), fields)
      for (const file of files) {
        await createAttachment(
          context,
          { id: randomUUID(), ownerType: "inspection", ownerId: id, groupId: finding.id },
          file,
        )
      }
    }
    if (summary !== undefined)
      await completeInspection(context, id, { reportId: randomUUID(), summary })
  })
}

export async function seedInspections(seed: SeedContext, propertyIds: PropertyIds): Promise<void> {
  for (const inspection of SEED_INSPECTIONS)
    await seedInspection(seed, propertyIds[inspection.property], inspection)
}
