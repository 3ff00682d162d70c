import type { StandIn } from "../console/stand-in"

export async function startGatewayStandIn(_port: number): Promise<StandIn> {
  return {
    name: "gateway",
    title: "Text gateway",
    description: "Stands in for the company's texting line.",
    getPanel: () => ({}),
  }
}
