import { execFile } from "node:child_process"

/** Runs the operator's command line in a process that has only the settings in `environment`. */
export function runCli(args: string[], environment: Record<string, string> = {}) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ["--import", "tsx", "src/cli/main.ts", ...args],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    )
  })
}
