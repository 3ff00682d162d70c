import { OperatorError } from "./config"

/** Runs a process's `main`, and exits with status 1 and a readable message when it throws. */
export function runEntryPoint(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error)
    process.exit(1)
  })
}
