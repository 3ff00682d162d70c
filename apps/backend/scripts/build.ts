import { rm } from "node:fs/promises"

import { build } from "esbuild"

import packageManifest from "../package.json"

// The domain package is bundled in, so that the built server runs outside the checkout.
const registryPackages = Object.entries(packageManifest.dependencies)
  .filter(([, version]) => !version.startsWith("file:"))
  .map(([name]) => name)

await rm("dist", { recursive: true, force: true })
await build({
  entryPoints: {
    main: "src/main.ts",
    cli: "src/cli/main.ts",
    "worker-entry": "src/scan-analysis/worker.ts",
  },
  outdir: "dist",
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: registryPackages,
  logLevel: "info",
})
