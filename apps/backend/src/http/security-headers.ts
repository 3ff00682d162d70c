import type { RequestHandler } from "express"
import helmet from "helmet"

import type { Config } from "../config"

export function createSecurityHeaders(config: Config): RequestHandler {
  const isHttps = config.PUBLIC_URL.startsWith("https:")
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // The web workspace shows queued and cached files from blob: URLs.
        "img-src": ["'self'", "blob:", "data:"],
        "media-src": ["'self'", "blob:"],
        "connect-src": ["'self'", "blob:", "data:"],
        "font-src": ["'self'", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "upgrade-insecure-requests": isHttps ? [] : null,
      },
    },
  })
}
