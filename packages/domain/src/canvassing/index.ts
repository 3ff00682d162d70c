export const VISIT_OUTCOMES = ["noAnswer", "notInterested", "interested", "leadCreated"] as const
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number]
