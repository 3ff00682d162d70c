import { randomUUID } from "node:crypto"
import { promisify } from "node:util"

import express, { type ErrorRequestHandler, type Request, type Response, Router } from "express"

import { getVariantKey } from "../attachments/files"
import { getAttachment } from "../attachments/service"
import { createUploadParser, listUploadedFiles } from "../attachments/upload-parser"
import { runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { cleanFields, cleanText, parseInput } from "../http/parse-input"
import { consumeRateLimits } from "../http/rate-limit"
import { sendStoredFile } from "../storage/send-file"
import { findLinkedCompany, type LinkedCompany, QUOTE_FORM_ROOT } from "./link-service"
import { renderFormPage, renderInactivePage, renderSentPage } from "./pages"
import {
  type FormErrors,
  type FormValues,
  formValuesSchema,
  MAX_QUOTE_PHOTO_COUNT,
  quoteRequestSchema,
} from "./schemas"
import { submitQuoteRequest } from "./submit-service"

const HOUR_SECONDS = 3600
export const MAX_ATTEMPTS_PER_CLIENT = 20
export const MAX_REQUESTS_PER_LINK = 60

const parseTextForm = express.urlencoded()

function readFormValues(request: Request): FormValues {
  return formValuesSchema.parse(cleanFields(request.body ?? {}))
}

function convertToFormErrors({ code, message, fieldErrors }: ApiError): FormErrors {
  if (fieldErrors)
    return Object.fromEntries(fieldErrors.map((error) => [error.path, error.message]))
  if (code === "malformed_request")
    return { photos: `Choose up to ${MAX_QUOTE_PHOTO_COUNT} photos.` }
  return ["rate_limited", "internal_error"].includes(code) ? { form: message } : { photos: message }
}

async function receiveForm(
  dependencies: Dependencies,
  company: LinkedCompany,
  request: Request,
  response: Response,
): Promise<void> {
  const { database, logger } = dependencies
  await consumeRateLimits(database, [
    {
      name: "quote-client",
      subject: `${company.id} ${request.ip}`,
      maxCount: MAX_ATTEMPTS_PER_CLIENT,
      windowSeconds: HOUR_SECONDS,
    },
  ])
  await promisify(parseTextForm)(request, response)
  await promisify(createUploadParser(logger, "photos", MAX_QUOTE_PHOTO_COUNT))(request, response)
  const values = readFormValues(request)
  if (values.referenceCode !== "") return

  const quoteRequest = parseInput(quoteRequestSchema, values)
  await consumeRateLimits(database, [
    {
      name: "quote-link",
      subject: company.formPath,
      maxCount: MAX_REQUESTS_PER_LINK,
      windowSeconds: HOUR_SECONDS,
    },
  ])
  await submitQuoteRequest(dependencies, company.id, quoteRequest, listUploadedFiles(request))
}

const showInactiveLink: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (!(error instanceof ApiError && error.code === "not_found")) return next(error)
  response.status(404).send(renderInactivePage())
}

/** Serves the public quote-request form as HTML that needs no JavaScript. */
export function createQuoteFormRouter(dependencies: Dependencies): Router {
  const { database, storage, logger } = dependencies
  const router = Router()

  async function getCompany(token: string): Promise<LinkedCompany> {
    const company = await findLinkedCompany(database, cleanText(token))
    if (!company) throw new ApiError("not_found")
    return company
  }

  router.get("/:token", async (request, response) => {
    const company = await getCompany(request.params.token)
    const values = formValuesSchema.parse({ submissionId: randomUUID() })
    response.set("Cache-Control", "private, no-cache").send(renderFormPage(company, values, {}))
  })

  router.post("/:token", async (request, response) => {
    const company = await getCompany(request.params.token)
    try {
      await receiveForm(dependencies, company, request, response)
      response.redirect(303, `${company.formPath}/sent`)
    } catch (error) {
      const refusal = error instanceof ApiError ? error : new ApiError("internal_error")
      if (refusal.status >= 500) logger.error({ error, requestId: request.id }, "request failed")
      response
        .status(refusal.status)
        .send(renderFormPage(company, readFormValues(request), convertToFormErrors(refusal)))
    }
  })

  router.get("/:token/sent", async (request, response) => {
    response.send(renderSentPage(await getCompany(request.params.token)))
  })

  router.get("/:token/logo", async (request, response) => {
    const { id, logoAttachmentId } = await getCompany(request.params.token)
    if (!logoAttachmentId) throw new ApiError("not_found")
    const logo = await runInCompany(database, id, (context) =>
      getAttachment(context, logoAttachmentId),
    )
    const key = getVariantKey(logo.storageKey, "thumbnail")
    await sendStoredFile(storage, request, response, { key, mimeType: "image/jpeg" })
  })

  return Router().use(QUOTE_FORM_ROOT, router, showInactiveLink)
}
