import { z } from "zod"

import { MAX_NOTE_LENGTH } from "../leads"

export const VISIT_OUTCOMES = ["noAnswer", "notInterested", "interested", "leadCreated"] as const
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number]

export const VISIT_OUTCOME_LABELS: Record<VisitOutcome, string> = {
  noAnswer: "No answer",
  notInterested: "Not interested",
  interested: "Interested",
  leadCreated: "Lead created",
}

export const visitNoteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, "Use at most 10,000 characters")
