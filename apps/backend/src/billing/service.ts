import { isPlanUsable, type SubscriptionStatus } from "@wythe/domain/billing"
import { isFuture } from "date-fns"
import { and, desc, eq, lt } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import type { VerifiedReceipt } from "./receipt"
import type { Subscription } from "./schemas"
import { purchases } from "./tables"

type Purchase = typeof purchases.$inferSelect

const NO_SUBSCRIPTION: Subscription = {
  status: "none",
  planCode: null,
  planName: null,
  scanPhotoLimit: 0,
  renewsAt: null,
  graceEndsAt: null,
}

function getPurchaseStatus({ renewsAt, graceEndsAt }: Purchase): SubscriptionStatus {
  if (isFuture(renewsAt)) return "active"
  return graceEndsAt && isFuture(graceEndsAt) ? "grace" : "expired"
}

/** Returns the newest purchase that still runs, or else the newest one. */
export async function findCurrentPurchase({
  transaction,
}: CompanyContext): Promise<Purchase | undefined> {
  const rows = await transaction.select().from(purchases).orderBy(desc(purchases.issuedAt))
  return rows.find((purchase) => isPlanUsable(getPurchaseStatus(purchase))) ?? rows[0]
}

/** The status follows the server's clock, so a plan expires without any event. */
export async function getSubscription(context: CompanyContext): Promise<Subscription> {
  const purchase = await findCurrentPurchase(context)
  return purchase ? { ...purchase, status: getPurchaseStatus(purchase) } : NO_SUBSCRIPTION
}

/** Returns how many photos a scan may hold now, or refuses with `plan_required`. */
export async function requireScanPhotoLimit(context: CompanyContext): Promise<number> {
  const { status, scanPhotoLimit } = await getSubscription(context)
  if (!isPlanUsable(status)) throw new ApiError("plan_required")
  return scanPhotoLimit
}

/** Stores `receipt`, unless its purchase already has a newer one. */
export async function applyReceipt(
  context: CompanyContext,
  receipt: VerifiedReceipt,
): Promise<Subscription> {
  const { transaction, companyId } = context
  if (receipt.companyId && receipt.companyId !== companyId) throw new ApiError("receipt_taken")
  const values = {
    transactionId: receipt.transactionId,
    planCode: receipt.plan.code,
    planName: receipt.plan.name,
    scanPhotoLimit: receipt.plan.scanPhotoLimit,
    renewsAt: receipt.renewsAt,
    graceEndsAt: receipt.graceEndsAt ?? null,
    issuedAt: receipt.issuedAt,
    receipt: receipt.token,
  }
  const isSamePurchase = eq(purchases.transactionId, receipt.transactionId)

  await transaction.insert(purchases).values(values).onConflictDoNothing()
  // Row-level security hides the conflicting row when another company holds it.
  if ((await transaction.$count(purchases, isSamePurchase)) === 0) {
    throw new ApiError("receipt_taken")
  }
  await transaction
    .update(purchases)
    .set(values)
    .where(and(isSamePurchase, lt(purchases.issuedAt, receipt.issuedAt)))
  context.markChanged("company", companyId)
  return getSubscription(context)
}
