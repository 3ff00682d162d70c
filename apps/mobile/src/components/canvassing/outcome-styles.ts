import type { VisitOutcome } from "@wythe/domain/canvassing"

import type { IconName, Tone } from "../ui"

export const OUTCOME_STYLES: Record<VisitOutcome, { icon: IconName; tone: Tone }> = {
  noAnswer: { icon: "bell-off", tone: "neutral" },
  notInterested: { icon: "thumbs-down", tone: "warning" },
  interested: { icon: "thumbs-up", tone: "info" },
  leadCreated: { icon: "user-plus", tone: "success" },
}
