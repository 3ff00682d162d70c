import { type FeatureRoutes, FIELD_ROLES } from "../../navigation/types"
import { ScanFindingScreen } from "./scan-finding-screen"
import { ScanListScreen } from "./scan-list-screen"
import { ScanScreen } from "./scan-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Scan: { scanId: string }
    ScanFinding: { scanId: string; findingId: string }
  }
}

export const scanRoutes: FeatureRoutes = {
  tab: {
    name: "Scans",
    path: "scans",
    icon: "camera",
    roles: FIELD_ROLES,
    component: ScanListScreen,
    emptyDetail: {
      title: "No scan selected",
      message: "Choose a scan to add photos or review its findings.",
    },
  },
  screens: [
    {
      name: "Scan",
      path: "scans/:scanId",
      title: "Photo scan",
      tab: "Scans",
      component: ScanScreen,
    },
    {
      name: "ScanFinding",
      path: "scans/:scanId/findings/:findingId",
      title: "Finding",
      tab: "Scans",
      component: ScanFindingScreen,
    },
  ],
}
