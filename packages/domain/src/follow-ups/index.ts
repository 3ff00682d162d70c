export type FollowUpStatus = "overdue" | "today" | "upcoming"

/** Both days are `YYYY-MM-DD` in the user's time zone. */
export function getFollowUpStatus(followUpOn: string, today: string): FollowUpStatus {
  if (followUpOn === today) return "today"
  return followUpOn < today ? "overdue" : "upcoming"
}

export function isFollowUpDue(
  lead: { followUpOn: string | null; isArchived: boolean },
  today: string,
): boolean {
  return !lead.isArchived && lead.followUpOn !== null && lead.followUpOn <= today
}
