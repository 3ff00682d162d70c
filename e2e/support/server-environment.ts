/** Set by the global setup, and inherited by every worker. */
export type ServerEnvironment = {
  appUrl: string
  consoleUrl: string
  databaseUrl: string
  /** A temporary directory that is deleted after the run. */
  runDirectory: string
}

export function setServerEnvironment(environment: ServerEnvironment): void {
  process.env.E2E_SERVER_ENVIRONMENT = JSON.stringify(environment)
}

export function getServerEnvironment(): ServerEnvironment {
  const json = process.env.E2E_SERVER_ENVIRONMENT
  if (!json) throw new Error("E2E_SERVER_ENVIRONMENT is not set: the global setup has not run")
  return JSON.parse(json)
}
