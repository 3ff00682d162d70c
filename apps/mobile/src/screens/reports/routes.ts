import type { FeatureRoutes } from "../../navigation/types"
import { ReportScreen } from "./report-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Report: { reportId: string }
  }
}

export const reportRoutes: FeatureRoutes = {
  screens: [
    {
      name: "Report",
      path: "reports/:reportId",
      title: "Report",
      tab: "Properties",
      component: ReportScreen,
    },
  ],
}
