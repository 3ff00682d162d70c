import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineEntity } from "./define"

export type Inspection = Omit<Schemas["InspectionDetail"], "photos"> & {
  /** The fields that a photo has before it is uploaded. `groupId` is its finding's id. */
  photos: Pick<Schemas["Attachment"], "id" | "groupId">[]
  /** The summary of a Complete that the server has not answered yet. */
  pendingSummary?: string
}

export const inspectionEntity = defineEntity<Inspection>({
  fetchDetail: (api, id) =>
    readData(api.GET("/api/inspections/{id}", { params: { path: { id } } })),
})
