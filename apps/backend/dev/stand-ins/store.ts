import { type Request, Router } from "express"
import { z } from "zod"

import { authenticateRequest, requireMember } from "../../src/auth/authenticate"
import type { ReceiptClaims } from "../../src/billing/receipt"
import { findCurrentPurchase } from "../../src/billing/service"
import { companies } from "../../src/companies/tables"
import { runInCompany } from "../../src/db/company-context"
import type { Dependencies } from "../../src/dependencies"
import { ApiError } from "../../src/errors/api-error"
import { ADMIN_ROLES } from "../../src/http/define-route"
import { parseInput } from "../../src/http/parse-input"
import { idSchema } from "../../src/http/schemas"
import { FailureSwitch } from "../console/failure-switch"
import type { Panel, StandIn } from "../console/stand-in"
import { grantPlan } from "../seed/subscription"
import {
  createFakeClaims,
  FAKE_STORE_ENVIRONMENT,
  PURCHASE_STATES,
  signFakeReceipt,
} from "./fake-store"

const purchaseSchema = z.object({ planCode: z.string() })
const planChangeSchema = z.object({
  companyId: idSchema,
  planCode: z.string().default("crew"),
  state: z.enum(PURCHASE_STATES).default("active"),
})

// The scope of both switches is the company's id.
const storeSwitch = new FailureSwitch({
  name: "store",
  label: "Buy, Restore and Manage",
  modes: {
    off: "Work normally",
    cancel: "The buyer cancels",
    fail: "The store fails",
    undelivered: "The paid receipt is lost",
  },
})
const stateSwitch = new FailureSwitch<"grace" | "expired">({
  name: "state",
  label: "State after Buy or Manage",
  modes: { off: "Active", grace: "Grace period", expired: "Expired" },
})

/** What each company has paid for, whether or not the receipt reached the server. */
const claimsByCompanyId = new Map<string, ReceiptClaims>()

/** The endpoints behind the app's FakeBillingService. Each answers `{receipt}`, null when there is none. */
function createStoreRouter(dependencies: Dependencies): Router {
  async function openStore(request: Request): Promise<string> {
    const account = await authenticateRequest(request, dependencies)
    const { companyId } = requireMember(account, ADMIN_ROLES)
    if (storeSwitch.getMode(companyId) === "fail") {
      throw new ApiError("receipt_invalid", "The store is not available.")
    }
    return companyId
  }

  /** A seeded purchase, or one from before a restart, is known only to the database. */
  async function findClaims(companyId: string): Promise<ReceiptClaims | undefined> {
    const stored = await runInCompany(dependencies.database, companyId, findCurrentPurchase)
    const claims = claimsByCompanyId.get(companyId)
    if (!stored || (claims && claims.issuedAt >= stored.issuedAt)) return claims
    const { transactionId, planCode, renewsAt, graceEndsAt, issuedAt } = stored
    return { transactionId, planCode, renewsAt, graceEndsAt: graceEndsAt ?? undefined, issuedAt }
  }

  async function chargeCompany(companyId: string, planCode: string): Promise<string | null> {
    if (storeSwitch.getMode(companyId) === "cancel") return null
    const mode = stateSwitch.getMode(companyId)
    const claims = createFakeClaims(companyId, planCode, mode === "off" ? "active" : mode)
    claimsByCompanyId.set(companyId, claims)
    if (storeSwitch.getMode(companyId) === "undelivered") {
      throw new ApiError("receipt_invalid", "The store did not return a receipt.")
    }
    return signFakeReceipt(claims)
  }

  return Router()
    .post("/purchase", async (request, response) => {
      const { planCode } = parseInput(purchaseSchema, request.body)
      response.json({ receipt: await chargeCompany(await openStore(request), planCode) })
    })
    .post("/manage", async (request, response) => {
      const companyId = await openStore(request)
      const claims = await findClaims(companyId)
      response.json({ receipt: claims ? await chargeCompany(companyId, claims.planCode) : null })
    })
    .post("/restore", async (request, response) => {
      const claims = await findClaims(await openStore(request))
      response.json({ receipt: claims ? await signFakeReceipt(claims) : null })
    })
}

async function getStorePanel({ config, database }: Dependencies): Promise<Panel> {
  const companyRows = await database.select().from(companies).orderBy(companies.createdAt)
  const companyOptions = companyRows.map(({ id, name }) => ({ value: id, label: name }))
  const planOptions = config.BILLING_PLANS.map(({ code, name, scanPhotoLimit }) => ({
    value: code,
    label: `${name}, ${scanPhotoLimit} photos`,
  }))
  const stateOptions = PURCHASE_STATES.map((state) => ({ value: state, label: state }))
  const entries = [...claimsByCompanyId].map(([companyId, claims]) => ({
    title: companyRows.find(({ id }) => id === companyId)?.name ?? "Deleted company",
    subtitle: `Plan ${claims.planCode}, paid through ${claims.renewsAt.slice(0, 10)}`,
    occurredAt: claims.issuedAt,
  }))
  return {
    forms: [
      {
        title: "Set a company's plan",
        path: "/plans",
        submitLabel: "Set plan",
        fields: [
          { name: "companyId", label: "Company", options: companyOptions },
          { name: "planCode", label: "Plan", options: planOptions },
          { name: "state", label: "State", options: stateOptions },
        ],
      },
    ],
    log: {
      title: "Purchases",
      emptyMessage: "No purchases yet. Buy a plan under More, Subscription.",
      entries: entries.reverse(),
    },
  }
}

export const storeStandIn: StandIn = {
  name: "store",
  title: "Store",
  description: "Sells plans to the development app and signs their receipts.",
  environment: FAKE_STORE_ENVIRONMENT,
  switches: [storeSwitch, stateSwitch],
  createAppRouter: createStoreRouter,
  createConsoleRouter: (dependencies) =>
    Router().post("/plans", async (request, response) => {
      const { companyId, ...plan } = parseInput(planChangeSchema, request.body)
      response.json(await grantPlan(dependencies, companyId, plan))
    }),
  getPanel: getStorePanel,
}
