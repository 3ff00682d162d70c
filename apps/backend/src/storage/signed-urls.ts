import { createHmac, timingSafeEqual } from "node:crypto"

import { addHours } from "date-fns"
import { z } from "zod"

import type { Config } from "../config"
import { ApiError } from "../errors/api-error"

/** Lenient, so that any altered or incomplete URL is refused by its signature. */
export const signedQuerySchema = z.object({
  company: z.string().default(""),
  expires: z.string().default(""),
  signature: z.string().default(""),
})
type SignedQuery = z.infer<typeof signedQuerySchema>

function calculateSignature(
  config: Config,
  path: string,
  company: string,
  expires: string,
): string {
  return createHmac("sha256", config.APP_SECRET)
    .update(JSON.stringify(["file-url", path, company, expires]))
    .digest("base64url")
}

/** Returns a root-relative URL for `path`, which names the file and its variant. */
export function signUrl(
  config: Config,
  path: string,
  company: string,
  expiresAt = addHours(Date.now(), 1),
): string {
  const expires = String(Math.floor(expiresAt.getTime() / 1000))
  const signature = calculateSignature(config, path, company, expires)
  return `${path}?${new URLSearchParams({ company, expires, signature }).toString()}`
}

/** Returns the id of the company that the URL was signed for, or refuses with `signature_invalid`. */
export function verifySignedUrl(
  config: Config,
  path: string,
  { company, expires, signature }: SignedQuery,
): string {
  const expectedSignature = Buffer.from(calculateSignature(config, path, company, expires))
  const receivedSignature = Buffer.from(signature)
  const isAuthentic =
    receivedSignature.length === expectedSignature.length &&
    timingSafeEqual(receivedSignature, expectedSignature)
  if (!isAuthentic || Number(expires) * 1000 <= Date.now()) throw new ApiError("signature_invalid")
  return company
}
