import type { ComponentType } from "react"

import { LeadAttachmentsTab } from "../lead-attachments/lead-attachments-tab"
import { LeadTextsTab } from "../texting/lead-texts-tab"
import { LeadActivityTab } from "./lead-activity-tab"
import { LeadNotesTab } from "./lead-notes-tab"
import { LeadPropertyTab } from "./lead-property-tab"
import type { LeadTabProps } from "./lead-tab-props"

type LeadWorkspaceTab = { value: string; label: string; component: ComponentType<LeadTabProps> }

/** `value` is the `tab` param of the LeadWorkspace route. The first tab is the default. */
export const LEAD_WORKSPACE_TABS: readonly [LeadWorkspaceTab, ...LeadWorkspaceTab[]] = [
  { value: "activity", label: "Activity", component: LeadActivityTab },
  { value: "notes", label: "Notes", component: LeadNotesTab },
  { value: "texts", label: "Texts", component: LeadTextsTab },
  { value: "attachments", label: "Attachments", component: LeadAttachmentsTab },
  { value: "property", label: "Property", component: LeadPropertyTab },
]
