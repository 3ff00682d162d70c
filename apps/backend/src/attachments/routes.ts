import { ATTACHMENT_VARIANTS } from "@wythe/domain/attachments"
import { z } from "zod"

import { runInCompany } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import {
  ALL_ROLES,
  definePublicRoute,
  defineRoute,
  defineStreamingRoute,
  FIELD_ROLES,
} from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { sendStoredFile } from "../storage/send-file"
import { signedQuerySchema, signUrl, verifySignedUrl } from "../storage/signed-urls"
import { getAttachmentFilePath, getVariantKey } from "./files"
import { deleteAttachment, getReadableAttachment } from "./owner-service"
import { attachmentSchema, uploadSchema } from "./schemas"
import { getAttachment } from "./service"
import { createUploadParser, listUploadedFiles } from "./upload-parser"
import { uploadAttachment } from "./upload-service"

const variantSchema = z.enum(ATTACHMENT_VARIANTS)

export const attachmentRoutes = [
  defineStreamingRoute({
    method: "post",
    path: "/attachments",
    summary: "Upload a photo, document or audio file",
    roles: FIELD_ROLES,
    body: uploadSchema,
    form: {
      mediaType: "multipart/form-data",
      createParser: ({ logger }) => createUploadParser(logger, "file", 1),
      fileFields: ["file"],
    },
    response: attachmentSchema,
    handle(member, { body, request, dependencies }) {
      const [file] = listUploadedFiles(request)
      if (!file) throw new ApiError("validation_failed", "Choose a file to attach (file)")
      return uploadAttachment(member, dependencies.storage, body, {
        ...file,
        fileName: body.fileName || file.fileName,
      })
    },
  }),
  defineRoute({
    method: "delete",
    path: "/attachments/:id",
    summary: "Delete an attachment",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteAttachment(context, params.id),
  }),
  defineRoute({
    method: "get",
    path: "/attachments/:id/url",
    summary: "Get a signed, root-relative URL that is valid for one hour",
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: z.object({ variant: variantSchema.default("original") }),
    response: z.object({ url: z.string() }),
    async handle(context, { params, query: { variant }, dependencies }) {
      const { id, kind } = await getReadableAttachment(context, params.id)
      if (kind !== "photo" && variant !== "original") {
        throw new ApiError("validation_failed", `Only a photo has the variant "${variant}".`)
      }
      return {
        url: signUrl(dependencies.config, getAttachmentFilePath(id, variant), context.companyId),
      }
    },
  }),
  definePublicRoute({
    method: "get",
    path: "/files/attachments/:id/:variant",
    summary: "Download an attachment by its signed URL",
    params: z.object({ id: z.string(), variant: variantSchema }),
    query: signedQuerySchema,
    response: z.void(),
    responseMediaType: "application/octet-stream",
    async handle({ params: { id, variant }, query, request, response, dependencies }) {
      const { config, database, storage } = dependencies
      const companyId = verifySignedUrl(config, getAttachmentFilePath(id, variant), query)
      const attachment = await runInCompany(database, companyId, (context) =>
        getAttachment(context, id),
      )
      await sendStoredFile(storage, request, response, {
        key: getVariantKey(attachment.storageKey, variant),
        mimeType: variant === "original" ? attachment.mimeType : "image/jpeg",
        downloadName: attachment.kind === "photo" ? undefined : attachment.fileName,
      })
    },
  }),
]
