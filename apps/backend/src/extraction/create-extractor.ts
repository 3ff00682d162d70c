import type { Extractor } from "./types"

export function createExtractor(): Extractor {
  return {
    async extractLead({ text, company }) {
      // The lexicon loads on first use, since CLI commands need none.
      const { extractLead } = await import("./extract-lead")
      return extractLead(text, company)
    },
  }
}
