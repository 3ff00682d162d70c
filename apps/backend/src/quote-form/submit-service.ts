import { randomUUID } from "node:crypto"

import { listFileKeys, type StoredFile, storeFile } from "../attachments/files"
import { createAttachment } from "../attachments/owner-service"
import { type IncomingFile, type PreparedFile, prepareFile } from "../attachments/prepare-file"
import { type CompanyContext, runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { hashSha256 } from "../hash"
import { runIdempotently } from "../http/idempotency"
import { addActivity } from "../leads/activity-service"
import { linkLeadAddresses } from "../leads/address-service"
import { findOrCreateLead } from "../leads/create-service"
import { updateLead } from "../leads/update-service"
import { deleteStoredFiles } from "../storage/stored-files"
import type { QuoteRequest } from "./schemas"

function describeRequest(request: QuoteRequest): string {
  const lines = [
    "Quote request from the web form",
    `Name: ${request.name}`,
    `Phone: ${request.phone}`,
    request.email && `Email: ${request.email}`,
    request.address && `Address: ${request.address}`,
    `Agreed to be texted: ${request.textConsent ? "Yes" : "No"}`,
    request.workRequest && `Request: ${request.workRequest}`,
  ]
  return lines.filter(Boolean).join("\n")
}

/** Anyone can type any phone number, so a lead that has it keeps all its details. */
export async function recordQuoteRequest(
  context: CompanyContext,
  request: QuoteRequest,
  photos: StoredFile[],
): Promise<void> {
  const { name, phone, email, workRequest, address } = request
  const { lead, isCreated } = await findOrCreateLead(context, {
    id: randomUUID(),
    source: "link",
    name,
    phone,
    email,
    workRequest,
  })
  if (isCreated) await linkLeadAddresses(context, [{ leadId: lead.id, address }])
  // Nobody would see the request of a lead that stayed in the archive.
  if (lead.isArchived) await updateLead(context, lead.id, { isArchived: false })
  await addActivity(context, lead.id, { kind: "intake", body: describeRequest(request) })
  for (const photo of photos)
    await createAttachment(
      context,
      { id: randomUUID(), ownerType: "lead", ownerId: lead.id },
      photo,
    )
}

async function preparePhoto(file: IncomingFile): Promise<PreparedFile> {
  const notPhotoError = new ApiError(
    "attachment_type_unsupported",
    `"${file.fileName}" is not a photo. Choose a JPEG, PNG or WebP.`,
  )
  const preparedFile = await prepareFile(file).catch((error: unknown) => {
    throw error instanceof ApiError && error.code === notPhotoError.code ? notPhotoError : error
  })
  if (preparedFile.metadata.kind !== "photo") throw notPhotoError
  return preparedFile
}

/** Saves the request once, however often the same form is sent. Refuses it whole for a bad photo. */
export async function submitQuoteRequest(
  { database, storage }: Dependencies,
  companyId: string,
  request: QuoteRequest,
  files: IncomingFile[],
): Promise<void> {
  const preparedPhotos = await Promise.all(files.map(preparePhoto))
  const photos = await Promise.all(
    preparedPhotos.map((photo) => storeFile(storage, companyId, photo)),
  )
  // The key covers the content, because Back shows the same submission id for a corrected request.
  const content = [request, photos.map((photo) => photo.contentHash)]
  const key = `quote-request:${hashSha256(JSON.stringify(content))}`

  const usedStorageKeys = await runInCompany(database, companyId, (context) =>
    runIdempotently(context, key, content, async () => {
      await recordQuoteRequest(context, request, photos)
      return photos.map((photo) => photo.storageKey)
    }),
  )
  const unusedPhotos = photos.filter((photo) => !usedStorageKeys.includes(photo.storageKey))
  await deleteStoredFiles(storage, unusedPhotos.flatMap(listFileKeys))
}
