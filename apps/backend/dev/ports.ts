/** The ports of the dev entry, which follow the API's. */
export function getDevPorts(
  apiPort: number,
): Record<"console" | "smtp" | "gateway" | "crm", number> {
  return { console: apiPort + 1, smtp: apiPort + 2, gateway: apiPort + 3, crm: apiPort + 4 }
}
