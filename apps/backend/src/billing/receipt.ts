import type { KeyObject } from "node:crypto"

import { errors, jwtVerify, SignJWT } from "jose"
import { z } from "zod"

import type { Config } from "../config"
import { ApiError } from "../errors/api-error"
import { idSchema } from "../http/schemas"
import type { Plan } from "./settings"

const ALGORITHM = "EdDSA"
const AUDIENCE = "wythe-subscription"

const timeSchema = z.iso.datetime({ offset: true })

const claimsSchema = z.object({
  /** The original transaction's id, which every renewal and change of the purchase repeats. */
  transactionId: z.string().min(1).max(200),
  /** When set, only this company can use the receipt. */
  companyId: idSchema.optional(),
  planCode: z.string(),
  renewsAt: timeSchema,
  graceEndsAt: timeSchema.optional(),
  issuedAt: timeSchema,
})

export type ReceiptClaims = z.infer<typeof claimsSchema>
export type VerifiedReceipt = ReceiptClaims & { plan: Plan; token: string }

export function signReceipt(claims: ReceiptClaims, privateKey: KeyObject): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .sign(privateKey)
}

async function readClaims(token: string, publicKey: KeyObject): Promise<ReceiptClaims> {
  try {
    const { payload } = await jwtVerify(token, publicKey, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
    })
    return claimsSchema.parse(payload)
  } catch (error) {
    const isRefusal = error instanceof errors.JOSEError || error instanceof z.ZodError
    throw isRefusal ? new ApiError("receipt_invalid") : error
  }
}

/** Checks `receipt` against the configured public key and plans. */
export async function verifyReceipt(
  receipt: string,
  config: Pick<Config, "BILLING_PUBLIC_KEY" | "BILLING_PLANS">,
): Promise<VerifiedReceipt> {
  if (!config.BILLING_PUBLIC_KEY) throw new ApiError("billing_not_configured")
  // Mail programs wrap a long activation code over several lines.
  const token = receipt.replace(/\s/g, "")
  const claims = await readClaims(token, config.BILLING_PUBLIC_KEY)
  const plan = config.BILLING_PLANS.find(({ code }) => code === claims.planCode)
  if (!plan) {
    throw new ApiError("receipt_invalid", `This server has no plan named "${claims.planCode}".`)
  }
  return { ...claims, plan, token }
}
