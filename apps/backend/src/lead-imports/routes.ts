import { getMappingProblem, MAX_IMPORT_BYTE_COUNT } from "@wythe/domain/lead-imports"
import type { RequestHandler } from "express"
import multer from "multer"

import { ApiError } from "../errors/api-error"
import { hashSha256 } from "../hash"
import { ADMIN_ROLES, defineStreamingRoute } from "../http/define-route"
import type { Route } from "../http/route"
import { importReportSchema, leadImportSchema } from "./schemas"
import { importLeads, planImport, previewImport } from "./service"

const MAX_FIELD_COUNT = 10
const MAX_FIELD_BYTE_COUNT = 10_000

const parseForm = multer({
  limits: {
    fileSize: MAX_IMPORT_BYTE_COUNT,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTE_COUNT,
  },
}).single("file")

const parseImportForm: RequestHandler = (request, response, next) =>
  parseForm(request, response, (error: unknown) => {
    if (!(error instanceof Error)) return next()
    const isTooLarge = error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE"
    next(
      isTooLarge
        ? new ApiError("import_too_large")
        : new ApiError("malformed_request", `The upload could not be read: ${error.message}`),
    )
  })

export const leadImportRoutes: Route[] = [
  defineStreamingRoute({
    method: "post",
    path: "/lead-imports",
    summary: "Import leads from a CSV file, or preview the import",
    roles: ADMIN_ROLES,
    body: leadImportSchema,
    form: {
      mediaType: "multipart/form-data",
      createParser: () => parseImportForm,
      fileFields: ["file"],
    },
    response: importReportSchema,
    async handle(member, { body, request: { file } }) {
      if (!file) throw new ApiError("validation_failed", "Choose a CSV file to import (file)")
      const plan = await planImport(file.buffer, body.columnMapping)
      if (body.dryRun) return member.runRead((context) => previewImport(context, plan))

      const mappingProblem = getMappingProblem(plan.columnMapping)
      if (mappingProblem) throw new ApiError("import_mapping_invalid", mappingProblem)
      return member.runWrite((context) => importLeads(context, plan), hashSha256(file.buffer))
    },
  }),
]
