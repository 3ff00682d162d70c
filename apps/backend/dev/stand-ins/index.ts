import type { StandIn } from "../console/stand-in"
import { getDevPorts } from "../ports"
import { startCrmStandIn } from "./crm"
import { createExtractorStandIn } from "./extractor"
import { startGatewayStandIn } from "./gateway"
import { startMailStandIn } from "./mail"
import { storeStandIn } from "./store"

/** Starts every stand-in, in the order of the console's menu. */
export async function startStandIns(apiPort: number): Promise<StandIn[]> {
  const ports = getDevPorts(apiPort)
  return [
    await startMailStandIn(ports.smtp),
    storeStandIn,
    await startGatewayStandIn(ports.gateway),
    await startCrmStandIn(ports.crm),
    createExtractorStandIn(),
  ]
}
