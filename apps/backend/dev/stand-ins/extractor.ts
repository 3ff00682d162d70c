import type { Extraction } from "../../src/extraction/schemas"
import type { Extractor } from "../../src/extraction/types"
import { FailureSwitch } from "../console/failure-switch"
import type { StandIn } from "../console/stand-in"

const CANNED_EXTRACTION: Extraction = {
  name: "Harriet Boone",
  phoneE164: "+16105550199",
  email: "harriet.boone@example.com",
  address: "62 Bent Road, Wyncote, PA 19095",
  workRequest: "Rebuild the firebox",
  notes: "Mornings are best",
}

export function createExtractorStandIn(): StandIn {
  const replySwitch = new FailureSwitch({
    name: "reply",
    label: "Reply",
    modes: { off: "Use the real extractor", canned: "Give a canned reply", fail: "Answer 500" },
  })

  function wrapExtractor(extractor: Extractor): Extractor {
    return {
      async extractLead(request) {
        const mode = replySwitch.getMode(request.companyId)
        if (mode === "fail") throw new Error('The extractor stand-in\'s reply switch is "fail"')
        return mode === "canned" ? CANNED_EXTRACTION : extractor.extractLead(request)
      },
    }
  }

  return {
    name: "extractor",
    title: "Extractor",
    description: "Replaces the reply to a pasted conversation.",
    switches: [replySwitch],
    overrideDependencies: ({ extractor }) => ({ extractor: wrapExtractor(extractor) }),
    getPanel: () => ({}),
  }
}
