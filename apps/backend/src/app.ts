import compression from "compression"
import express, { type Express, Router } from "express"

import type { Dependencies } from "./dependencies"
import { ApiError } from "./errors/api-error"
import { createErrorHandler } from "./http/error-handler"
import { createRequestLogger } from "./http/request-logger"
import { createSecurityHeaders } from "./http/security-headers"
import { createWebWorkspaceRouter } from "./http/web-workspace"
import { createQuoteFormRouter } from "./quote-form/page-router"
import { routes } from "./routes"

function createApiRouter(dependencies: Dependencies): Router {
  const router = Router()
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      response.set("Cache-Control", "no-store")
      const result = await route.serve(request, response, dependencies)
      if (!route.responseMediaType) response.json(route.response.parse(result))
    })
  }
  router.use((request) => {
    throw new ApiError(
      "not_found",
      `No route matches ${request.method} ${request.baseUrl}${request.path}.`,
    )
  })
  return router
}

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies
  const app = express()
  app.set("trust proxy", config.TRUSTED_PROXIES)
  // API responses are never cached, so hashing them for an ETag is wasted work.
  app.set("etag", false)
  app.use(createRequestLogger(logger), createSecurityHeaders(config), compression())
  app.use("/api", createApiRouter(dependencies))
  app.use(createQuoteFormRouter(dependencies))
  app.use(createWebWorkspaceRouter(config.WEB_DIRECTORY))
  app.use(createErrorHandler(logger))
  return app
}
