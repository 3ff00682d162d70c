import { verifyReceipt } from "../../src/billing/receipt"
import type { Subscription } from "../../src/billing/schemas"
import { applyReceipt } from "../../src/billing/service"
import { runInCompany } from "../../src/db/company-context"
import type { Dependencies } from "../../src/dependencies"
import {
  createFakeClaims,
  fakeStoreKeys,
  type PurchaseState,
  signFakeReceipt,
} from "../stand-ins/fake-store"

/** Gives the company a plan from the fake store: by default, the active 20-photo plan. */
export async function grantPlan(
  { config, database }: Dependencies,
  companyId: string,
  { planCode = "crew", state = "active" }: { planCode?: string; state?: PurchaseState } = {},
): Promise<Subscription> {
  const receipt = await verifyReceipt(
    await signFakeReceipt(createFakeClaims(companyId, planCode, state)),
    { ...config, BILLING_PUBLIC_KEY: fakeStoreKeys.publicKey },
  )
  return runInCompany(database, companyId, (context) => applyReceipt(context, receipt))
}
