import { randomUUID } from "node:crypto"

import {
  CURRENT_QA_TEMPLATE,
  type DiscrepancyFields,
  extendStroke,
  listExcludedSections,
  type QaApprovalKind,
  type QaFieldChange,
  type QaItem,
  type QaJobType,
  startStroke,
} from "@wythe/domain/qa"

import { createAttachment } from "../../src/attachments/owner-service"
import { addApproval, closeQaRecord, setReviewerAssignment } from "../../src/qa/approval-service"
import { addResolution, saveDiscrepancy } from "../../src/qa/exhibit-service"
import { getQaRecord } from "../../src/qa/read-service"
import { createQaRecord } from "../../src/qa/record-service"
import { addEdits } from "../../src/qa/response-service"
import { storeSeedPhoto } from "./photos"
import type { PictureOptions } from "./pictures"
import type { PropertyIds } from "./properties"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"

type SampleFailure = {
  itemCode: string
  measurement: number
  discrepancy?: DiscrepancyFields
  picture?: PictureOptions
  resolution?: string
}

type SampleRecord = {
  projectName: string
  propertyId: string
  jobType: QaJobType | null
  minutesAgo: number
  isAnswered: (item: QaItem) => boolean
  failures: SampleFailure[]
}

/** A slanted run of loops, which reads as handwriting. */
function drawSignature(loopCount: number): string {
  const points = Array.from({ length: 160 }, (_, index) => {
    const angle = (index / 160) * loopCount * 2 * Math.PI
    const height = (index < 25 ? 95 : 40) * (1 + 0.4 * Math.sin(angle / 2.7))
    const y = 170 + height * Math.cos(angle) - index / 5
    return { x: 90 + index * 2.5 + 24 * Math.sin(angle) - (y - 170) / 4, y }
  })
  return points.reduce(
    (path, point) => (path ? extendStroke(path, point) : startStroke(path, point)),
    "",
  )
}

function listSampleChanges({
  jobType,
  isAnswered,
  failures,
}: SampleRecord): [string, QaFieldChange][] {
  const excludedItems = listExcludedSections(CURRENT_QA_TEMPLATE, jobType).flatMap(
    ({ items }) => items,
  )
  return CURRENT_QA_TEMPLATE.items
    .filter((item) => isAnswered(item) && !excludedItems.includes(item))
    .flatMap(({ code }): [string, QaFieldChange][] => {
      const failure = failures.find(({ itemCode }) => itemCode === code)
      if (!failure) return [[code, { field: "result", value: "pass" }]]
      return [
        [code, { field: "result", value: "fail" }],
        [code, { field: "measurement", value: failure.measurement }],
      ]
    })
}

async function seedExhibits(
  seed: SeedContext,
  recordId: string,
  minutesAgo: number,
  { itemCode, discrepancy, picture, resolution }: SampleFailure,
): Promise<void> {
  if (!discrepancy) return
  const discrepancyId = randomUUID()
  const file = picture && (await storeSeedPhoto(seed, picture))
  await runInPast(seed, "field", minutesAgo, async (context) => {
    await saveDiscrepancy(context, recordId, discrepancyId, {
      ...discrepancy,
      itemCode,
      replacedVersion: 0,
    })
    const photo = { id: randomUUID(), ownerId: recordId, groupId: discrepancyId }
    if (file) await createAttachment(context, { ...photo, ownerType: "qaRecord" }, file)
  })
  if (!resolution) return
  await runInPast(seed, "admin", minutesAgo - DAY, (context) =>
    addResolution(context, recordId, {
      id: randomUUID(),
      discrepancyId,
      action: resolution,
      resolved: true,
    }),
  )
}

async function seedRecord(seed: SeedContext, sample: SampleRecord): Promise<string> {
  const { projectName, propertyId, jobType, minutesAgo } = sample
  const id = randomUUID()
  const edits = listSampleChanges(sample).map(([itemCode, change]) => ({
    id: randomUUID(),
    itemCode,
    change,
  }))
  await runInPast(seed, "field", minutesAgo + HOUR, (context) =>
    createQaRecord(context, {
      id,
      projectName,
      propertyId,
      jobType,
      templateVersion: CURRENT_QA_TEMPLATE.version,
    }),
  )
  await runInPast(seed, "field", minutesAgo, (context) => addEdits(context, id, edits))
  for (const [index, failure] of sample.failures.entries())
    await seedExhibits(seed, id, minutesAgo - 10 * (index + 1), failure)
  return id
}

function assignReviewer(seed: SeedContext, recordId: string, minutesAgo: number): Promise<unknown> {
  return runInPast(seed, "admin", minutesAgo, (context) =>
    setReviewerAssignment(context, recordId, seed.logins.reviewer.userId, true),
  )
}

async function approveAndClose(seed: SeedContext, recordId: string): Promise<void> {
  const { revision } = await runInPast(seed, "field", 0, (context) =>
    getQaRecord(context, recordId),
  )
  const approve = (
    kind: QaApprovalKind,
    signerName: string,
    minutesAgo: number,
  ): Promise<unknown> =>
    runInPast(seed, "reviewer", minutesAgo, (context) => {
      const signature = drawSignature(signerName.length / 2)
      return addApproval(context, recordId, {
        id: randomUUID(),
        kind,
        signerName,
        signature,
        revision,
      })
    })
  await assignReviewer(seed, recordId, 10 * DAY)
  await approve("qc", seed.logins.reviewer.member.name, 9 * DAY + 2 * HOUR)
  await approve("owner", "Walter Brandt", 9 * DAY + HOUR)
  await runInPast(seed, "field", 9 * DAY, (context) =>
    closeQaRecord(context, recordId, { revision, areChangesConfirmed: false }),
  )
}

/** One closed record, one with a single item left, and one in progress. */
export async function seedQaRecords(seed: SeedContext, propertyIds: PropertyIds): Promise<void> {
  const lintelId = await seedRecord(seed, {
    projectName: "Keswick garage lintel",
    propertyId: propertyIds.keswick,
    jobType: "veneer",
    minutesAgo: 12 * DAY,
    isAnswered: () => true,
    failures: [
      {
        itemCode: "III-20",
        measurement: 48,
        discrepancy: {
          description: "Weeps over the new lintel are 48 in. apart. The limit is 33 in.",
          location: "Above the garage door",
          correctiveAction: "Open head joints at 24 in. on center, down to the flashing.",
        },
        picture: { material: "brick", seed: 71 },
        resolution:
          "Cut four more weeps at 24 in. Water poured on the flashing drains from all of them.",
      },
    ],
  })
  await approveAndClose(seed, lintelId)

  const chimneyId = await seedRecord(seed, {
    projectName: "Orchard Lane chimney",
    propertyId: propertyIds.orchard,
    jobType: "chimney",
    minutesAgo: 3 * DAY,
    isAnswered: (item) => item.code !== "IV-30",
    failures: [
      {
        itemCode: "III-46",
        measurement: 1.25,
        discrepancy: {
          description: "The crown overhangs by 1¼ in. and has no drip groove.",
          location: "North side",
          correctiveAction: "Recast the crown with a 2½ in. overhang and a drip.",
        },
        resolution: "Recast the crown. The overhang is now 2½ in. on all four sides.",
      },
      {
        itemCode: "III-55",
        measurement: 0.375,
        discrepancy: {
          description: "Joints were cut back only ⅜ in. before pointing.",
          location: "West face, below the shoulder",
          correctiveAction: "Rake out to ¾ in. and repoint.",
        },
        picture: { material: "brick", defect: "erodedJoints", seed: 72 },
      },
    ],
  })
  await assignReviewer(seed, chimneyId, DAY)

  const answeredSectionCodes = ["II-A", "II-B", "III-C"]
  await seedRecord(seed, {
    projectName: "Millrace parapet",
    propertyId: propertyIds.millrace,
    jobType: null,
    minutesAgo: 2 * HOUR,
    isAnswered: ({ code, part, sectionCode }) =>
      part === "I" ||
      answeredSectionCodes.includes(sectionCode) ||
      /^II-(2[1-9]|3[56])$/.test(code),
    failures: [{ itemCode: "II-36", measurement: 0.875 }],
  })
}
