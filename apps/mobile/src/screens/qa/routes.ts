import { QA_APPROVER_ROLES, type QaApprovalKind } from "@wythe/domain/qa"

import { type FeatureRoutes, FIELD_ROLES } from "../../navigation/types"
import { NewQaRecordScreen } from "./new-qa-record-screen"
import { QaApprovalScreen } from "./qa-approval-screen"
import { QaDiscrepancyFormScreen } from "./qa-discrepancy-form-screen"
import { QaDiscrepancyScreen } from "./qa-discrepancy-screen"
import { QaExhibitsScreen } from "./qa-exhibits-screen"
import { QaHistoryScreen } from "./qa-history-screen"
import { QaListScreen } from "./qa-list-screen"
import { QaRecordScreen } from "./qa-record-screen"
import { QaResolutionFormScreen } from "./qa-resolution-form-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    NewQaRecord: undefined
    QaRecord: { recordId: string; itemCode?: string }
    QaExhibits: { recordId: string }
    QaDiscrepancy: { recordId: string; discrepancyId: string }
    QaDiscrepancyForm: { recordId: string; itemCode: string; discrepancyId?: string }
    QaResolutionForm: { recordId: string; discrepancyId: string }
    QaApproval: { recordId: string; kind: QaApprovalKind }
    QaHistory: { recordId: string }
  }
}

export const qaRoutes: FeatureRoutes = {
  tab: {
    name: "QA",
    path: "qa",
    icon: "check-square",
    component: QaListScreen,
    emptyDetail: { title: "No record selected", message: "Choose a project to see its checklist." },
  },
  screens: [
    {
      name: "NewQaRecord",
      path: "qa/new",
      title: "New QA",
      tab: "QA",
      roles: FIELD_ROLES,
      component: NewQaRecordScreen,
    },
    {
      name: "QaRecord",
      path: "qa/:recordId",
      title: "QA record",
      tab: "QA",
      component: QaRecordScreen,
    },
    {
      name: "QaExhibits",
      path: "qa/:recordId/exhibits",
      title: "Exhibits and approvals",
      tab: "QA",
      component: QaExhibitsScreen,
    },
    {
      name: "QaDiscrepancy",
      path: "qa/:recordId/discrepancies/:discrepancyId",
      title: "Exhibit A entry",
      tab: "QA",
      component: QaDiscrepancyScreen,
    },
    {
      name: "QaDiscrepancyForm",
      path: "qa/:recordId/items/:itemCode/discrepancy",
      title: "Exhibit A entry",
      tab: "QA",
      roles: FIELD_ROLES,
      component: QaDiscrepancyFormScreen,
    },
    {
      name: "QaResolutionForm",
      path: "qa/:recordId/discrepancies/:discrepancyId/resolution",
      title: "Exhibit B entry",
      tab: "QA",
      roles: FIELD_ROLES,
      component: QaResolutionFormScreen,
    },
    {
      name: "QaApproval",
      path: "qa/:recordId/approvals/:kind",
      title: "Approval",
      tab: "QA",
      roles: QA_APPROVER_ROLES,
      component: QaApprovalScreen,
    },
    {
      name: "QaHistory",
      path: "qa/:recordId/history",
      title: "QA history",
      tab: "QA",
      component: QaHistoryScreen,
    },
  ],
}
