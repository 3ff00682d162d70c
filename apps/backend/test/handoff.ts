import {
  type CrmMode,
  getStubWebhookUrl,
  startStubCrmServer,
  type StubCrmServer,
} from "../dev/stand-ins/stub-crm-server"
import { addCleanup } from "./cleanups"
import { requireSuccess } from "./client"
import { createLead } from "./records"
import { waitForJobs } from "./server"
import { createOutboundCompany } from "./texting"

let fileCrm: Promise<StubCrmServer> | undefined

async function startCrm() {
  const crm = await startStubCrmServer(0)
  addCleanup(crm.close)
  return crm
}

/** A company with one qualified lead, which hands off to a stub CRM in `mode`. */
export async function createCrmCompany(mode: CrmMode = "off") {
  const crm = await (fileCrm ??= startCrm())
  const company = await createOutboundCompany()
  const { companyId, admin, field, server } = company
  const setMode = (nextMode: CrmMode) => crm.replySwitch.setMode(nextMode, companyId)
  setMode(mode)
  const webhookUrl = getStubWebhookUrl(crm.url, companyId)
  const { signingSecret } = await requireSuccess(admin.put("/crm/connection", { webhookUrl }))
  await requireSuccess(admin.patch("/crm", { isHandoffEnabled: true }))
  const lead = await createLead(field, {
    name: "Rachel Whitcomb",
    phone: "610 555 0142",
    workRequest: "Chimney",
  })
  await requireSuccess(field.patch(`/leads/${lead.id}`, { qualified: true }))

  const listWebhooks = () => crm.listWebhooks(companyId)
  return {
    ...company,
    lead,
    webhookUrl,
    signingSecret,
    setMode,
    listWebhooks,
    listWebhookIds: () => listWebhooks().map(({ headers }) => headers["webhook-id"]),
    getLastEvent: () => JSON.parse(listWebhooks()[0]?.body ?? "null"),
    /** Resolves once the CRM's answer is recorded. */
    handOff: async (body?: object, subjectPath = `/leads/${lead.id}`) => {
      const handoff = await requireSuccess(field.post(`${subjectPath}/handoff`, body))
      await waitForJobs(server)
      return handoff
    },
  }
}
