import { UnreadLeadsTabBadge } from "../../components/texting/unread-marks"
import { type FeatureRoutes, FIELD_ROLES } from "../../navigation/types"
import { CsvImportScreen } from "./csv-import-screen"
import { EditLeadScreen } from "./edit-lead-screen"
import { LeadListScreen } from "./lead-list-screen"
import { LeadWorkspaceScreen } from "./lead-workspace-screen"
import { PhoneEntryScreen } from "./phone-entry-screen"
import { QuoteLinkScreen } from "./quote-link-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    PhoneEntry: undefined
    CsvImport: undefined
    QuoteLink: undefined
    LeadWorkspace: { leadId: string; tab?: string }
    EditLead: { leadId: string }
  }
}

export const leadRoutes: FeatureRoutes = {
  tab: {
    name: "Leads",
    path: "leads",
    icon: "users",
    roles: FIELD_ROLES,
    component: LeadListScreen,
    badge: UnreadLeadsTabBadge,
    emptyDetail: {
      title: "No lead selected",
      message: "Choose a lead to see its activity and notes.",
    },
  },
  screens: [
    {
      name: "PhoneEntry",
      path: "leads/new",
      title: "Phone Entry",
      tab: "Leads",
      component: PhoneEntryScreen,
    },
    {
      name: "CsvImport",
      path: "leads/import",
      title: "CSV Import",
      tab: "Leads",
      roles: ["admin"],
      component: CsvImportScreen,
    },
    {
      name: "QuoteLink",
      path: "leads/quote-link",
      title: "Quote-request link",
      tab: "Leads",
      component: QuoteLinkScreen,
    },
    {
      name: "LeadWorkspace",
      path: "leads/:leadId",
      title: "Lead",
      tab: "Leads",
      component: LeadWorkspaceScreen,
    },
    {
      name: "EditLead",
      path: "leads/:leadId/edit",
      title: "Edit lead",
      tab: "Leads",
      component: EditLeadScreen,
    },
  ],
}
