import { normalizePhoneNumber } from "@wythe/domain/phone"

import type { Schemas } from "../../api/types"
import { useSummaries } from "../sync/use-records"

type LeadSummary = Schemas["LeadSummary"]

/** Returns the lead that has `phone`, as typed. An incomplete number matches nothing. */
export function findLeadByPhone(
  leads: readonly LeadSummary[],
  phone: string,
): LeadSummary | undefined {
  const phoneE164 = normalizePhoneNumber(phone)
  return phoneE164 ? leads.find((lead) => lead.phoneE164 === phoneE164) : undefined
}

export function useLeadByPhone(phone: string): LeadSummary | undefined {
  return findLeadByPhone(useSummaries("lead"), phone)
}
