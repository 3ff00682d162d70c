import { randomUUID } from "node:crypto"

import { expect, type Page } from "@playwright/test"
import { type AssemblyKind, findCondition } from "@wythe/domain/conditions"
import { type FindingFields, getConditionFields } from "@wythe/domain/inspections"

import type { ApiClient } from "./api-client"
import { pickFiles, type TestFile } from "./files"

export type FindingInput = Partial<FindingFields> & {
  assemblyKind: AssemblyKind
  assembly: string
  conditionCode: string
  photos?: TestFile[]
}

export function buildFindingFields({ photos: _photos, ...input }: FindingInput): FindingFields {
  const condition = findCondition(input.conditionCode)
  if (!condition) throw new Error(`conditionCode ${input.conditionCode} is not in the catalog`)
  return { location: "", notes: "", quantity: null, ...getConditionFields(condition), ...input }
}

/** Creates a property and a draft inspection through the API. */
export async function createDraftInspection(
  api: ApiClient,
  findings: FindingInput[] = [],
  address = "418 Orchard Lane, Media, PA 19063",
) {
  const { id: propertyId } = await api.post("/properties", { id: randomUUID(), address })
  const { id: inspectionId } = await api.post("/inspections", { id: randomUUID(), propertyId })
  const findingIds = []
  for (const finding of findings) {
    const groupId = randomUUID()
    findingIds.push(groupId)
    await api.put(`/inspections/${inspectionId}/findings/${groupId}`, buildFindingFields(finding))
    for (const photo of finding.photos ?? []) {
      await api.upload(
        "/attachments",
        { id: randomUUID(), ownerType: "inspection", ownerId: inspectionId, groupId },
        photo,
      )
    }
  }
  return { propertyId, inspectionId, findingIds }
}

export async function completeInspection(
  api: ApiClient,
  inspectionId: string,
  summary = "",
): Promise<string> {
  const report = await api.post(`/inspections/${inspectionId}/complete`, {
    reportId: randomUUID(),
    summary,
  })
  return report.id
}

/** Adds photos on the open condition screen, which has none yet. */
export async function addPhotos(page: Page, photos: TestFile[] | string[]): Promise<void> {
  await pickFiles(page.getByRole("button", { name: "From library" }), photos)
  await expect(page.getByRole("button", { name: `Photo 1 of ${photos.length}` })).toBeVisible()
}
