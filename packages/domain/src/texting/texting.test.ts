import { describe, expect, test } from "vitest"

import {
  countSegments,
  DEFAULT_TEXT_TEMPLATES,
  detectConsentChange,
  fillTemplate,
  getFirstName,
  getSendingBlocker,
  textingLineFieldsSchema,
  textTemplateSchema,
} from "."

describe("detectConsentChange", () => {
  test.each([
    "stop",
    " Stop. ",
    "STOPALL",
    "Stop all",
    "UNSUBSCRIBE",
    "Cancel",
    "end",
    "QUIT!",
    "revoke",
    "OPTOUT",
    "opt out",
    "Opt-out",
    "S.T.O.P.",
    "Stop. Thank you",
    "Stop, thanks",
    "STOP\nI sold the house",
    "Please stop",
    "Stop 🛑",
    "please stop texting me",
    "We sold the house. Don’t text me again.",
    "Take me off your list",
    "no more texts",
    "stop sending me messages",
    "I want to opt out",
  ])("reads %j as an opt-out", (body) => {
    expect(detectConsentChange(body)).toBe("optOut")
  })

  test.each([
    "can you stop by Friday",
    "end of the driveway",
    "Stop by any time",
    "Cancel Tuesday, Thursday works",
    "Don't text me before 9",
    "please don't stop texting me",
    "When can you start?",
    "Start on Monday",
    "yes",
    "",
  ])("reads %j as an ordinary text", (body) => {
    expect(detectConsentChange(body)).toBeNull()
  })

  test.each(["START", " start. ", "Unstop"])("reads %j as an opt-in", (body) => {
    expect(detectConsentChange(body)).toBe("optIn")
  })
})

test.each([
  ["an empty body", "", 0],
  ["160 GSM characters", "a".repeat(160), 1],
  ["161 GSM characters", "a".repeat(161), 2],
  ["307 GSM characters", "a".repeat(307), 3],
  ["81 extension characters", "€".repeat(81), 2],
  ["70 characters with a curly apostrophe", `’${"a".repeat(69)}`, 1],
  ["71 characters with a curly apostrophe", `’${"a".repeat(70)}`, 2],
  ["67 surrogate pairs, which are never split", "🧱".repeat(67), 3],
])("countSegments counts %s", (_title, body, expectedCount) => {
  expect(countSegments(body)).toBe(expectedCount)
})

describe("templates", () => {
  const values = {
    leadName: "Rachel Whitcomb",
    senderName: "Maria Ortiz",
    companyName: "Keystone Masonry",
  }

  test.each([
    ["Rachel Whitcomb", "Rachel"],
    ["Whitcomb, Rachel", "Rachel"],
    ["Tom O’Rourke, Jr.", "Tom"],
    ["Mrs. Ada Nyquist", "Mrs. Nyquist"],
    ["", ""],
  ])("greets %j as %j", (fullName, expectedName) => {
    expect(getFirstName(fullName)).toBe(expectedName)
  })

  test("fills every placeholder", () => {
    expect(fillTemplate("Hi {First Name}, {my name} of {company}", values)).toBe(
      "Hi Rachel, Maria of Keystone Masonry",
    )
  })

  test("leaves no gap for a lead without a name", () => {
    expect(
      fillTemplate("Hi {first name}, thanks, {first name}.", { ...values, leadName: "" }),
    ).toBe("Hi, thanks.")
  })

  test("rejects an unknown placeholder", () => {
    expect(textTemplateSchema.safeParse({ name: "Hello", body: "Hi {name}" }).success).toBe(false)
  })

  test.each(DEFAULT_TEXT_TEMPLATES)("the default $name fits one segment", ({ body }) => {
    expect(countSegments(fillTemplate(body, values))).toBe(1)
  })
})

test.each([
  [{}, null],
  [{ textingConfigured: false }, "texting_off"],
  [{ canSendTexts: false }, "texting_not_permitted"],
  [{ phoneE164: null }, "phone_missing"],
  [{ isOptedOut: true }, "opted_out"],
])("getSendingBlocker maps %j to %j", (overrides, expectedBlocker) => {
  const conditions = {
    textingConfigured: true,
    canSendTexts: true,
    phoneE164: "+16105550142",
    isOptedOut: false,
  }

  expect(getSendingBlocker({ ...conditions, ...overrides })).toBe(expectedBlocker)
})

test.each([
  "gateway.example",
  "ftp://gateway.example",
  "https://user:password@gateway.example",
  "https://gateway.example?a=1",
])("rejects the base URL %s", (baseUrl) => {
  expect(textingLineFieldsSchema.shape.baseUrl.safeParse(baseUrl).success).toBe(false)
})
