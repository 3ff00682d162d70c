import { runInCompany } from "../../src/db/company-context"
import type { Dependencies } from "../../src/dependencies"
import { saveWebhookUrl, setHandoffEnabled } from "../../src/handoff/connection-service"
import { saveLine, setSendingEnabled } from "../../src/texting/line-service"
import { getDevPorts } from "../ports"
import { getStubWebhookUrl } from "../stand-ins/stub-crm-server"
import { GATEWAY_SECRET } from "../stand-ins/stub-gateway-server"

/** Connects the company to the gateway and CRM stand-ins, which only the dev entry runs. */
export function connectStandIns(
  { config, database }: Dependencies,
  companyId: string,
): Promise<void> {
  const ports = getDevPorts(config.PORT)
  return runInCompany(database, companyId, async (context) => {
    await saveLine(context, config, {
      baseUrl: `http://127.0.0.1:${ports.gateway}`,
      accountSid: companyId,
      secret: GATEWAY_SECRET,
      phone: "+12155550101",
    })
    await setSendingEnabled(context, true)
    await saveWebhookUrl(
      context,
      config,
      getStubWebhookUrl(`http://127.0.0.1:${ports.crm}`, companyId),
    )
    await setHandoffEnabled(context, true)
  })
}
