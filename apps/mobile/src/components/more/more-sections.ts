import type { ComponentType } from "react"

import { SignOutSection } from "./sign-out-section"
import { SyncSection } from "./sync-section"

/** The sections of More, from top to bottom. A section renders null for a role that it excludes. */
export const MORE_SECTIONS: Record<string, ComponentType> = {
  sync: SyncSection,
  signOut: SignOutSection,
}
