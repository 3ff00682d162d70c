import { randomUUID } from "node:crypto"

import type { Schemas } from "../src/api/types"

export const TIMESTAMP = "2026-05-04T14:00:00.000Z"

const timestamps = { lastActivityAt: TIMESTAMP, createdAt: TIMESTAMP, updatedAt: TIMESTAMP }

export function buildUser(overrides: Partial<Schemas["User"]> = {}): Schemas["User"] {
  return {
    id: randomUUID(),
    name: "Dana Ortiz",
    email: "dana@keystone.example",
    role: "field",
    canSendTexts: false,
    ...overrides,
  }
}

export function buildCompany(overrides: Partial<Schemas["Company"]> = {}): Schemas["Company"] {
  return {
    id: randomUUID(),
    name: "Keystone Masonry",
    phone: null,
    email: null,
    address: null,
    licenseNumber: null,
    logoAttachmentId: null,
    timeZone: "America/New_York",
    planCode: null,
    scanPhotoLimit: 0,
    textingConfigured: false,
    crmHandoffEnabled: false,
    ...overrides,
  }
}

export function buildLeadSummary(
  overrides: Partial<Schemas["LeadSummary"]> = {},
): Schemas["LeadSummary"] {
  return {
    id: randomUUID(),
    name: "Priya Raman",
    phoneE164: "+16105550142",
    email: null,
    type: "prospect",
    source: "phone",
    qualified: false,
    workRequest: "",
    propertyId: null,
    handoffStatus: "none",
    assignedToId: null,
    followUpOn: null,
    isArchived: false,
    unreadTextCount: 0,
    ...timestamps,
    ...overrides,
  }
}

export function buildPropertySummary(
  overrides: Partial<Schemas["PropertySummary"]> = {},
): Schemas["PropertySummary"] {
  return {
    id: randomUUID(),
    address: "418 Orchard Lane, Media, PA 19063",
    postalCode: "19063",
    lat: null,
    lng: null,
    locationPrecision: null,
    doNotKnock: false,
    lastVisitOutcome: null,
    lastVisitAt: null,
    ...timestamps,
    ...overrides,
  }
}
