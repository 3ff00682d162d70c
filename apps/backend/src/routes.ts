import { attachmentRoutes } from "./attachments/routes"
import { authRoutes } from "./auth/routes"
import { billingRoutes } from "./billing/routes"
import { canvassingRoutes } from "./canvassing/routes"
import { companyRoutes } from "./companies/routes"
import { exportRoutes } from "./export/routes"
import { extractionRoutes } from "./extraction/routes"
import { handoffRoutes } from "./handoff/routes"
import { healthRoute } from "./http/health-route"
import type { Route } from "./http/route"
import { inspectionRoutes } from "./inspections/routes"
import { invitationRoutes } from "./invitations/routes"
import { leadImportRoutes } from "./lead-imports/routes"
import { leadRoutes } from "./leads/routes"
import { placeRoutes } from "./places/routes"
import { propertyRoutes } from "./properties/routes"
import { qaRoutes } from "./qa/routes"
import { quoteFormRoutes } from "./quote-form/routes"
import { reportRoutes } from "./reports/routes"
import { scanRoutes } from "./scans/routes"
import { syncRoutes } from "./sync/routes"
import { teamRoutes } from "./team/routes"
import { textingRoutes } from "./texting/routes"
import { tileRoutes } from "./tiles/routes"

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...invitationRoutes,
  ...companyRoutes,
  ...syncRoutes,
  ...leadRoutes,
  ...propertyRoutes,
  ...attachmentRoutes,
  ...inspectionRoutes,
  ...reportRoutes,
  ...teamRoutes,
  ...billingRoutes,
  ...exportRoutes,
  ...extractionRoutes,
  ...leadImportRoutes,
  ...quoteFormRoutes,
  ...textingRoutes,
  ...handoffRoutes,
  ...placeRoutes,
  ...tileRoutes,
  ...canvassingRoutes,
  ...qaRoutes,
  ...scanRoutes,
]
