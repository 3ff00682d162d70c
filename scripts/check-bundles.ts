import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

const rootDirectory = path.resolve(import.meta.dirname, "..")
const exportDirectory = path.join(rootDirectory, "output/bundles")

const BUNDLE_DIRECTORIES = {
  ios: path.join(exportDirectory, "_expo/static/js/ios"),
  android: path.join(exportDirectory, "_expo/static/js/android"),
  web: path.join(exportDirectory, "_expo/static/js/web"),
  server: path.join(rootDirectory, "apps/backend/dist"),
}

type SourceMap = { sources?: string[]; sections?: { map: SourceMap }[] }

function runNpm(npmArguments: string[], workingDirectory: string): void {
  execFileSync("npm", npmArguments, {
    cwd: path.join(rootDirectory, workingDirectory),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  })
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))]
}

function listBundledModules(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) =>
      listSources(JSON.parse(readFileSync(path.join(directory, fileName), "utf8"))),
    )
    .map((source) => source.replace(rootDirectory, ""))
}

function isDevModule(modulePath: string): boolean {
  const segments = modulePath.split("/")
  return segments.includes("dev") && !segments.includes("node_modules")
}

// Hermes bytecode adds nothing to this check, and its compiler does not run on Arm Linux.
const exportOptions = [
  "--platform=all",
  "--source-maps",
  "--no-bytecode",
  `--output-dir=${exportDirectory}`,
]
runNpm(["run", "build:overview-tiles"], "apps/backend")
runNpm(["exec", "--", "expo", "export", ...exportOptions], "apps/mobile")
runNpm(["run", "build"], "apps/backend")

for (const [bundleName, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const modules = listBundledModules(directory)
  if (modules.length === 0) throw new Error(`No source map in ${directory} lists a module`)

  const devModules = modules.filter(isDevModule)
  if (devModules.length > 0) {
    console.error(`The ${bundleName} bundle contains dev modules: ${devModules.join(", ")}`)
    process.exitCode = 1
  } else {
    console.log(`The ${bundleName} bundle contains ${modules.length} modules, none from dev/.`)
  }
}
