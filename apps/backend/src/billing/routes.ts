import { createAddressGuessLimit } from "../auth/service"
import { companies } from "../companies/tables"
import { runInCompany } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import { ADMIN_ROLES, definePublicRoute, defineRoute, FIELD_ROLES } from "../http/define-route"
import { limitFailedAttempts } from "../http/rate-limit"
import { emptySchema } from "../http/schemas"
import { verifyReceipt } from "./receipt"
import {
  billingOptionsSchema,
  receiptSubmissionSchema,
  storedReceiptSchema,
  subscriptionSchema,
} from "./schemas"
import { applyReceipt, findCurrentPurchase, getSubscription } from "./service"

function createPageUrl(configuredUrl: string | undefined, companyId: string): string | null {
  if (!configuredUrl) return null
  const url = new URL(configuredUrl)
  url.searchParams.set("companyId", companyId)
  return url.href
}

export const billingRoutes = [
  defineRoute({
    method: "get",
    path: "/subscription",
    summary: "Get the company's plan and its status",
    roles: FIELD_ROLES,
    response: subscriptionSchema,
    handle: getSubscription,
  }),
  defineRoute({
    method: "get",
    path: "/billing/options",
    summary: "List the plans and the operator's billing pages",
    roles: FIELD_ROLES,
    response: billingOptionsSchema,
    handle: async ({ companyId }, { dependencies: { config } }) => ({
      plans: config.BILLING_PLANS,
      purchaseUrl: createPageUrl(config.BILLING_PURCHASE_URL, companyId),
      manageUrl: createPageUrl(config.BILLING_MANAGE_URL, companyId),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/subscription/receipt",
    summary: "Get the receipt of the company's current purchase",
    roles: ADMIN_ROLES,
    response: storedReceiptSchema,
    handle: async (context) => ({ receipt: (await findCurrentPurchase(context))?.receipt ?? null }),
  }),
  defineRoute({
    method: "post",
    path: "/subscription/receipts",
    summary: "Activate a plan with a receipt or an activation code",
    roles: ADMIN_ROLES,
    body: receiptSubmissionSchema,
    response: subscriptionSchema,
    handle: async (context, { body, dependencies }) =>
      applyReceipt(context, await verifyReceipt(body.receipt, dependencies.config)),
  }),
  definePublicRoute({
    method: "post",
    path: "/billing/notifications",
    summary: "Receive a renewal or a change from the operator's billing system",
    body: receiptSubmissionSchema,
    response: emptySchema,
    async handle({ body, request, dependencies: { config, database } }) {
      const receipt = await limitFailedAttempts(
        database,
        [createAddressGuessLimit(request.ip)],
        () => verifyReceipt(body.receipt, config),
      )
      if (!receipt.companyId) throw new ApiError("receipt_invalid", "The receipt has no companyId.")
      await runInCompany(database, receipt.companyId, async (context) => {
        requireRow(await context.transaction.select().from(companies), "company")
        await applyReceipt(context, receipt)
      })
      return {}
    },
  }),
]
