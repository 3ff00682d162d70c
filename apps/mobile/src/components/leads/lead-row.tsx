import { getLeadTitle, LEAD_SOURCE_LABELS, LEAD_TYPE_LABELS } from "@wythe/domain/leads"
import { formatPhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { Avatar, formatAge, joinDetails, ListRow, type ListRowProps } from "../ui"
import { LeadBadges } from "./lead-badges"

type LeadSummary = Schemas["LeadSummary"]
type LeadRowProps = { lead: LeadSummary } & Omit<ListRowProps, "title">

/** Returns the phone number to show under the title, unless the title is already the number. */
export function getLeadSubtitle(lead: LeadSummary): string | undefined {
  return lead.name && lead.phoneE164 ? formatPhoneNumber(lead.phoneE164) : undefined
}

/** A row of the Leads list. */
export function LeadRow({ lead, ...rowProps }: LeadRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={lead.name} />}
      title={getLeadTitle(lead)}
      subtitle={
        joinDetails(getLeadSubtitle(lead), lead.workRequest) || LEAD_SOURCE_LABELS[lead.source]
      }
      subtitleLineCount={1}
      meta={formatAge(lead.lastActivityAt)}
      {...rowProps}
    >
      <LeadBadges lead={lead} />
    </ListRow>
  )
}

/** A two-line row, for a lead that another screen mentions. */
export function CompactLeadRow({ lead, ...rowProps }: LeadRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={lead.name} />}
      title={getLeadTitle(lead)}
      subtitle={joinDetails(LEAD_TYPE_LABELS[lead.type], getLeadSubtitle(lead))}
      {...rowProps}
    />
  )
}
