import { compilePhrases } from "../patterns"
import { splitLabel } from "./form-fields"

const FROM_PATTERN = /^\*?From:\*?\s*(.+)/i
const ATTRIBUTION_PATTERN = /^On .{0,60}(?:\d:\d\d(?: ?[AP]M)?|\d{4}),? (.{1,150}) wrote:$/i
const SEPARATOR_PATTERN = /^[-_ ]{0,40}(?:original message|(?:begin )?forwarded message)/i
const QUOTE_PATTERN = /^[> ]*/
const MIN_WRAPPED_LINE_LENGTH = 55
const MAX_WRAPPED_LINE_LENGTH = 80

/** A mailbox that sends on behalf of somebody else. */
export const AUTOMATED_SENDER_PATTERN = compilePhrases(`
  no-?_?reply, do-?not-?reply, notifications?, (?:new)?leads?, alerts?, mailer, support, forms?, wordpress, website,
  thumbtack, angi, homeadvisor, yelp, houzz, nextdoor, squarespace, wix, jotform, voicemail`)

/** One email of a chain. Text that is no email is one section without a sender. */
export type Section = { sender: string | null; lines: string[] }

function isWrapped(line: string, nextLine: string): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH &&
    line.length <= MAX_WRAPPED_LINE_LENGTH &&
    /[\p{L}\d,]$/u.test(line) &&
    !/^(?:subject|to|cc|date|sent):/i.test(line) &&
    nextLine !== "" &&
    !splitLabel(nextLine)
  )
}

/** Joins the lines that a mail program broke in mid-sentence. */
function unwrapLines(lines: string[]): string[] {
  return lines
    .map((line, index) => line + (isWrapped(line, lines[index + 1] ?? "") ? " " : "\n"))
    .join("")
    .split("\n")
}

/** Splits `text` into its emails, oldest first, without quote marks. */
export function splitEmails(text: string): Section[] {
  let section: Section = { sender: null, lines: [] }
  const sections = [section]
  let previousDepth = 0
  const joinedText = text.replace(/^([> ]{0,9}On .{10,120})\n[> ]{0,9}(.{0,80}wrote:)$/gm, "$1 $2")
  for (const quotedLine of joinedText.split("\n")) {
    const quote = QUOTE_PATTERN.exec(quotedLine)?.[0] ?? ""
    const line = quotedLine.slice(quote.length).trim()
    const depth = quote.replaceAll(" ", "").length
    const sender = (FROM_PATTERN.exec(line) ?? ATTRIBUTION_PATTERN.exec(line))?.[1] ?? null
    const isHeader = sender !== null || SEPARATOR_PATTERN.test(line)
    if (isHeader || (line && depth > previousDepth && section.lines.some(Boolean))) {
      section = { sender, lines: [] }
      sections.push(section)
    }
    if (!isHeader) section.lines.push(line)
    if (line) previousDepth = depth
  }
  if (sections.length === 1) return sections
  return sections.reverse().map(({ sender, lines }) => ({ sender, lines: unwrapLines(lines) }))
}

/** Returns the display name of a mailbox such as `"Kessler, Naomi" <nk@example.com>`. */
export function getDisplayName(sender: string): string {
  return sender
    .replace(/[<[(·|].*| via .*|\S{1,64}@.*/, "")
    .replace(/["~]/g, "")
    .trim()
}
