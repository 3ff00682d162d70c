import type { FeatureRoutes } from "../../navigation/types"
import { FindingScreen } from "./finding-screen"
import { InspectionScreen } from "./inspection-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Inspection: { inspectionId: string }
    Finding: { inspectionId: string; findingId: string }
  }
}

export const inspectionRoutes: FeatureRoutes = {
  screens: [
    {
      name: "Inspection",
      path: "inspections/:inspectionId",
      title: "Inspection",
      tab: "Properties",
      component: InspectionScreen,
    },
    {
      name: "Finding",
      path: "inspections/:inspectionId/findings/:findingId",
      title: "Condition",
      tab: "Properties",
      component: FindingScreen,
    },
  ],
}
