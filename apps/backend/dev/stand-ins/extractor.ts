import type { StandIn } from "../console/stand-in"

export function createExtractorStandIn(): StandIn {
  return {
    name: "extractor",
    title: "Extractor",
    description: "Replaces the reply to a pasted conversation.",
    getPanel: () => ({}),
  }
}
