import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineEntity } from "./define"

export type Report = Schemas["Report"]

export const reportEntity = defineEntity<Report>({
  fetchDetail: (api, id) => readData(api.GET("/api/reports/{id}", { params: { path: { id } } })),
})
