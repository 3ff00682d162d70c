import { accountRoutes } from "../screens/account/routes"
import { authRoutes } from "../screens/auth/routes"
import { canvassingRoutes } from "../screens/canvassing/routes"
import { connectionRoutes } from "../screens/connections/routes"
import { inspectionRoutes } from "../screens/inspections/routes"
import { leadRoutes } from "../screens/leads/routes"
import { libraryRoutes } from "../screens/library/routes"
import { moreRoutes } from "../screens/more/routes"
import { pasteRoutes } from "../screens/paste/routes"
import { propertyRoutes } from "../screens/properties/routes"
import { qaRoutes } from "../screens/qa/routes"
import { reportRoutes } from "../screens/reports/routes"
import { scanRoutes } from "../screens/scans/routes"
import { toolRoutes } from "../screens/tools/routes"
import type { FeatureRoutes } from "./types"

/** Every feature's routes. Tabs appear in this order. */
export const FEATURE_ROUTES: readonly FeatureRoutes[] = [
  // One line per feature.
  leadRoutes,
  pasteRoutes,
  propertyRoutes,
  qaRoutes,
  scanRoutes,
  canvassingRoutes,
  inspectionRoutes,
  reportRoutes,
  moreRoutes,
  libraryRoutes,
  toolRoutes,
  authRoutes,
  accountRoutes,
  connectionRoutes,
]
