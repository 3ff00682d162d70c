import { createReportFileName } from "@wythe/domain/reports"
import { z } from "zod"

import { definePublicRoute, defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { sendStoredFile } from "../storage/send-file"
import { signedQuerySchema, signUrl, verifySignedUrl } from "../storage/signed-urls"
import { ensureReportPdf, getReportFilePath } from "./pdf-service"
import { getReport } from "./read-service"
import { reportSchema } from "./schemas"

export const reportRoutes = [
  defineRoute({
    method: "get",
    path: "/reports/:id",
    summary: "Get a report",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: reportSchema,
    handle: (context, { params }) => getReport(context, params.id),
  }),
  defineRoute({
    method: "get",
    path: "/reports/:id/pdf-url",
    summary: "Get a signed, root-relative URL of the PDF that is valid for one hour",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: z.object({ url: z.string(), fileName: z.string() }),
    async handle(context, { params, dependencies }) {
      const report = await getReport(context, params.id)
      return {
        url: signUrl(dependencies.config, getReportFilePath(report.id), context.companyId),
        fileName: createReportFileName(report),
      }
    },
  }),
  definePublicRoute({
    method: "get",
    path: "/files/reports/:id",
    summary: "Download a report's PDF by its signed URL",
    params: z.object({ id: z.string() }),
    query: signedQuerySchema,
    response: z.void(),
    responseMediaType: "application/pdf",
    async handle({ params, query, request, response, dependencies }) {
      const companyId = verifySignedUrl(dependencies.config, getReportFilePath(params.id), query)
      const report = await ensureReportPdf(dependencies, companyId, params.id)
      await sendStoredFile(dependencies.storage, request, response, {
        key: report.pdfStorageKey,
        mimeType: "application/pdf",
        downloadName: createReportFileName(report),
      })
    },
  }),
]
