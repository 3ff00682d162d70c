import { existsSync } from "node:fs"
import path from "node:path"

import { concurrently } from "concurrently"

const rootDirectory = path.resolve(import.meta.dirname, "..")
const apiPort = process.env.PORT ?? "3000"

if (!existsSync(path.join(rootDirectory, "apps/backend/node_modules/.package-lock.json"))) {
  console.error("The server's packages are missing. Run: npm ci --prefix apps/backend")
  process.exit(1)
}

const { result } = concurrently(
  [
    {
      name: "server",
      command: "npm run --silent --prefix apps/backend dev",
      env: { PORT: apiPort },
    },
    {
      name: "app",
      command: "npm run --silent start --workspace @wythe/mobile-dev",
      // Expo prints its QR code and reads key commands only when it inherits the terminal.
      raw: true,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
  { cwd: rootDirectory, killOthersOn: ["success", "failure"], successCondition: "first" },
)

// Each command has already printed the cause of its failure.
result.catch(() => {
  process.exitCode = 1
})
