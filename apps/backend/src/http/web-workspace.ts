import { resolve } from "node:path"

import express, { Router } from "express"

/** Serves the app's web build. Any path that is not a file is a screen, which index.html routes. */
export function createWebWorkspaceRouter(webDirectory: string): Router {
  const root = resolve(webDirectory)
  const router = Router()
  // Expo puts a content hash in the name of every file below these two directories.
  for (const directory of ["/_expo", "/assets"]) {
    router.use(
      directory,
      express.static(root + directory, { immutable: true, maxAge: "1y", fallthrough: false }),
    )
  }
  router.use(express.static(root))
  router.get("/{*path}", (_request, response) => response.sendFile("index.html", { root }))
  return router
}
