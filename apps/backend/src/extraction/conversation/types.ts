import type { PostalIndex } from "../../places/postal-codes"
import type { CompanyMatcher } from "./company-matcher"
import type { FieldLabel } from "./form-fields"

/** A line without a sender is "unknown" unless its words give the company away. */
export type Speaker = "customer" | "company" | "thirdParty" | "unknown"

export type RawLine = {
  text: string
  /** The name, phone number or mailbox that the line is attributed to. */
  sender: string | null
  /** Set when `text` is the value of a form field. */
  label: FieldLabel | null
}

export type Line = RawLine & {
  speaker: Speaker
  /** The nearest earlier line that this one may answer, or "". */
  prompt: string
  /** The line before this one, whoever wrote it. */
  previousText: string
}

export type Conversation = {
  /** Oldest first. */
  lines: Line[]
  company: CompanyMatcher
  postalIndex: PostalIndex
}
