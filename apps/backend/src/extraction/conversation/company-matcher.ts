import {
  type AddressParts,
  isSameBuilding,
  parseAddress,
  splitWords,
} from "@wythe/domain/addresses"
import { normalizePhoneNumber } from "@wythe/domain/phone"

import type { CompanyIdentity } from "../types"

const LEGAL_SUFFIX_PATTERN = / (?:llc|inc|co|corp|ltd)$/
const PUBLIC_MAIL_DOMAIN_PATTERN =
  /^(?:gmail|yahoo|outlook|hotmail|live|msn|icloud|me|mac|aol|proton|protonmail|comcast|verizon|att|sbcglobal|cox|example)\./

export type CompanyMatcher = {
  /** True for the company's name, a member's full name, or the first word of either. */
  hasName: (name: string) => boolean
  /** True when `text` starts with the first word of the company's name. */
  startsWithBrand: (text: string) => boolean
  hasPhone: (phoneE164: string) => boolean
  hasEmail: (email: string) => boolean
  hasAddress: (address: AddressParts) => boolean
}

function createKey(name: string): string {
  return splitWords(name).join(" ").replace(/^the /, "").replace(LEGAL_SUFFIX_PATTERN, "")
}

function getFirstWord(key: string): string {
  return key.split(" ")[0] ?? ""
}

function getDomain(email: string): string {
  return email.slice(email.indexOf("@") + 1)
}

export function createCompanyMatcher(company: CompanyIdentity): CompanyMatcher {
  const companyKey = createKey(company.name)
  const brand = getFirstWord(companyKey)
  const nameKeys = new Set(
    [companyKey, ...company.memberNames.map(createKey)].flatMap((key) => {
      const abbreviatedKey = key.replace(/ (\S)\S*$/, " $1")
      return [key, abbreviatedKey, getFirstWord(key), `${getFirstWord(key)} ${brand}`]
    }),
  )
  const phones = new Set(company.phones.map(normalizePhoneNumber))
  const emails = new Set(company.emails.map((email) => email.toLowerCase()))
  const domains = new Set(
    [...emails].map(getDomain).filter((domain) => !PUBLIC_MAIL_DOMAIN_PATTERN.test(domain)),
  )
  const companyAddress = company.address ? parseAddress(company.address) : null
  return {
    hasName(name) {
      const key = createKey(name)
      return key !== "" && (nameKeys.has(key) || key.endsWith(` ${companyKey}`))
    },
    startsWithBrand: (text) => getFirstWord(createKey(text)) === brand,
    hasPhone: (phoneE164) => phones.has(phoneE164),
    hasEmail(email) {
      // A member's personal address, such as dan.kowalski@, is not on record.
      const userKey = email.slice(0, email.indexOf("@")).replace(/[._-]/g, " ")
      const isMemberName = userKey.includes(" ") && nameKeys.has(userKey)
      return isMemberName || emails.has(email) || domains.has(getDomain(email))
    },
    hasAddress: (address) => companyAddress !== null && isSameBuilding(address, companyAddress),
  }
}
