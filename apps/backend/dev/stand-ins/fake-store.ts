import { generateKeyPairSync } from "node:crypto"

import { addDays, addMonths, subDays } from "date-fns"

import { type ReceiptClaims, signReceipt } from "../../src/billing/receipt"

export const PURCHASE_STATES = ["active", "grace", "expired"] as const
export type PurchaseState = (typeof PURCHASE_STATES)[number]

const GRACE_DAYS = 16

/** Made at each start and never stored, so no other server trusts the fake store. */
export const fakeStoreKeys = generateKeyPairSync("ed25519")

export const FAKE_STORE_ENVIRONMENT = {
  BILLING_PUBLIC_KEY: fakeStoreKeys.publicKey.export({ type: "spki", format: "pem" }).toString(),
}

let lastIssueTime = 0

/** Describes the company's one purchase in `state`. Each call is newer than the one before. */
export function createFakeClaims(
  companyId: string,
  planCode: string,
  state: PurchaseState,
): ReceiptClaims {
  lastIssueTime = Math.max(Date.now(), lastIssueTime + 1)
  const now = new Date(lastIssueTime)
  const renewsAt = state === "active" ? addMonths(now, 1) : subDays(now, 2)
  return {
    transactionId: `fake-${companyId}`,
    companyId,
    planCode,
    renewsAt: renewsAt.toISOString(),
    graceEndsAt: state === "grace" ? addDays(renewsAt, GRACE_DAYS).toISOString() : undefined,
    issuedAt: now.toISOString(),
  }
}

export function signFakeReceipt(claims: ReceiptClaims): Promise<string> {
  return signReceipt(claims, fakeStoreKeys.privateKey)
}
