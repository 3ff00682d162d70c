import type { StandIn } from "../console/stand-in"

export async function startCrmStandIn(_port: number): Promise<StandIn> {
  return {
    name: "crm",
    title: "CRM",
    description: "Stands in for the partner CRM that receives handoffs.",
    getPanel: () => ({}),
  }
}
