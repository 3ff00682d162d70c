import { loadPostalIndex } from "../places/postal-codes"
import { createCompanyMatcher } from "./conversation/company-matcher"
import { readConversation } from "./conversation/read-conversation"
import { extractAddress } from "./fields/address"
import { extractEmail } from "./fields/email"
import { extractName } from "./fields/name"
import { extractNotes } from "./fields/notes"
import { extractPhone } from "./fields/phone"
import { listStatements, listStatementsWithoutContactDetails } from "./fields/statements"
import { extractWorkRequest } from "./fields/work-request"
import type { Extraction } from "./schemas"
import type { CompanyIdentity } from "./types"

/** Reads the customer's details from `text`. A field that `text` does not state is null. */
export async function extractLead(text: string, company: CompanyIdentity): Promise<Extraction> {
  const postalIndex = await loadPostalIndex()
  const conversation = readConversation(text, createCompanyMatcher(company), postalIndex)
  const name = extractName(conversation)
  const workRequest = extractWorkRequest(listStatementsWithoutContactDetails(conversation, name))
  return {
    name,
    phoneE164: extractPhone(conversation),
    email: extractEmail(conversation),
    address: extractAddress(conversation),
    workRequest,
    notes: extractNotes(listStatements(conversation), workRequest),
  }
}
