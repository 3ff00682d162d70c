import { createReportFileName } from "@wythe/domain/reports"
import { z } from "zod"

import { runInCompany } from "../db/company-context"
import { ALL_ROLES, definePublicRoute, defineRoute } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { getReportFilePath, readLetterhead, readPrintJpegs } from "../reports/pdf-service"
import { signedQuerySchema, signUrl, verifySignedUrl } from "../storage/signed-urls"
import { renderQaPdf } from "./pdf/document"
import { getQaRecord, getQaRecordDetail } from "./read-service"

function getDraftFilePath(recordId: string): string {
  return `/api/files/qa-records/${recordId}`
}

export const pdfRoutes = [
  defineRoute({
    method: "get",
    path: "/qa-records/:id/pdf-url",
    summary: "Get a signed URL of a closed record's report, or of an open record's draft PDF",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: z.object({ url: z.string(), fileName: z.string() }),
    async handle(context, { params, dependencies }) {
      const { id, reportId, address } = await getQaRecord(context, params.id)
      const path = reportId === null ? getDraftFilePath(id) : getReportFilePath(reportId)
      return {
        url: signUrl(dependencies.config, path, context.companyId),
        fileName: createReportFileName({ sourceType: "qa", address }),
      }
    },
  }),
  definePublicRoute({
    method: "get",
    path: "/files/qa-records/:id",
    summary: "Download the PDF of a QA record as it stands, by its signed URL",
    params: z.object({ id: z.string() }),
    query: signedQuerySchema,
    response: z.void(),
    responseMediaType: "application/pdf",
    async handle({ params, query, response, dependencies }) {
      const companyId = verifySignedUrl(dependencies.config, getDraftFilePath(params.id), query)
      const record = await runInCompany(dependencies.database, companyId, (context) =>
        getQaRecordDetail(context, params.id),
      )
      const photoIds = record.photos.map((photo) => photo.id)
      const pdf = await renderQaPdf({
        record,
        ...(await readLetterhead(dependencies, companyId)),
        photoJpegs: await readPrintJpegs(dependencies, companyId, photoIds),
      })
      response
        .attachment(createReportFileName({ sourceType: "qa", address: record.address }))
        .set("Cache-Control", "no-store")
        .send(Buffer.from(pdf))
    },
  }),
]
