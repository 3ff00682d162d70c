import { compilePhrases } from "../patterns"
import { REFERRAL_PATTERN } from "../vocabulary"
import { joinStatements, type Statement } from "./statements"

const MAX_STATEMENT_COUNT = 6
const COMPARED_LENGTH = 25

/** Access, timing, budget and how to get in touch. */
const NOTE_PATTERN = compilePhrases(`
  gate code, lock ?box, dogs?, parking, let you in, (?:side|back|red|blue|green) door, tenants?, budget, under \\$?\\d{3,}, approved,
  insurance, coi, hoa, permit, quoted, deadline, timeframe, asap, urgent, (?:done|finish\\w*) (?:by|before), this week, next week,
  weekends?, mornings, afternoons, evenings, (?:after|before) \\d{1,2}(?::\\d\\d)? ?(?:am|pm)?, (?:text|email|call)(?:ing)? (?:is (?:best|better)|only),
  prefer\\w*, work nights`)

/** Returns what else the crew should know, leaving out what `workRequest` already says. */
export function extractNotes(statements: Statement[], workRequest: string | null): string | null {
  const workText = workRequest?.toLowerCase() ?? ""
  const notes = statements.filter(
    ({ text }) =>
      (NOTE_PATTERN.test(text) || REFERRAL_PATTERN.test(text)) &&
      !workText.includes(text.toLowerCase().slice(0, COMPARED_LENGTH)),
  )
  return joinStatements(notes, MAX_STATEMENT_COUNT)
}
