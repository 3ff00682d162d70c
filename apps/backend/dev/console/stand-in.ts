import type { Router } from "express"

import type { Dependencies } from "../../src/dependencies"
import type { FailureSwitch } from "./failure-switch"

/** A form that the console posts, as JSON with string values, to `path` of the stand-in's router. */
export type PanelForm = {
  title: string
  path: string
  submitLabel: string
  fields: {
    name: string
    label: string
    value?: string
    options?: { value: string; label: string }[]
    isMultiline?: boolean
  }[]
}

export type PanelEntry = {
  title: string
  subtitle?: string
  /** An ISO 8601 time. */
  occurredAt: string
  badge?: { label: string; tone: "neutral" | "success" | "warning" | "destructive" }
  /** Preformatted text. */
  body?: string
  links?: { label: string; url: string }[]
}

/** What the console shows for a stand-in, beside its switches. The console escapes every value. */
export type Panel = {
  facts?: { label: string; value: string }[]
  forms?: PanelForm[]
  /** Entries are listed in the given order, so pass the newest first. */
  log?: { title: string; emptyMessage: string; entries: PanelEntry[] }
}

/** The development replacement of one outside service. */
export type StandIn = {
  /** The first segment of its paths on the console. */
  name: string
  title: string
  description: string
  /** Settings that point the server at the stand-in. The process environment overrides them. */
  environment?: Record<string, string>
  overrideDependencies?: (dependencies: Dependencies) => Partial<Dependencies>
  switches?: FailureSwitch[]
  /** JSON endpoints for tests and panel forms, mounted at /<name> on the console. */
  createConsoleRouter?: (dependencies: Dependencies) => Router
  /** Endpoints for the app's dev entry, mounted at /dev/<name> on the API port, which a phone reaches. */
  createAppRouter?: (dependencies: Dependencies) => Router
  getPanel: (dependencies: Dependencies) => Panel | Promise<Panel>
}
