import type { ComponentType } from "react"

import { ConnectionsSection } from "../connections/connections-section"
import { AccountSection } from "./account-section"
import { CompanySection } from "./company-section"
import { SyncSection } from "./sync-section"
import { ToolsSection } from "./tools-section"

/** The sections of More, from top to bottom. A section renders null for a role that it excludes. */
export const MORE_SECTIONS: Record<string, ComponentType> = {
  tools: ToolsSection,
  company: CompanySection,
  connections: ConnectionsSection,
  sync: SyncSection,
  account: AccountSection,
}
