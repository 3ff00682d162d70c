import type { Extraction } from "./schemas"

/** The details that belong to the contractor, and so never to the customer. */
export type CompanyIdentity = {
  name: string
  phones: string[]
  emails: string[]
  address: string | null
  memberNames: string[]
}

export type ExtractionRequest = { text: string; companyId: string; company: CompanyIdentity }

export type Extractor = { extractLead: (request: ExtractionRequest) => Promise<Extraction> }
