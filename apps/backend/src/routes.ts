import { attachmentRoutes } from "./attachments/routes"
import { authRoutes } from "./auth/routes"
import { companyRoutes } from "./companies/routes"
import { healthRoute } from "./http/health-route"
import type { Route } from "./http/route"
import { inspectionRoutes } from "./inspections/routes"
import { invitationRoutes } from "./invitations/routes"
import { leadRoutes } from "./leads/routes"
import { propertyRoutes } from "./properties/routes"
import { reportRoutes } from "./reports/routes"
import { syncRoutes } from "./sync/routes"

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
]
