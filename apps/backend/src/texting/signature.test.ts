import { expect, test } from "vitest"

import { calculateCallbackSignature, isSignatureValid } from "./signature"

// The example of twilio.com/docs/usage/security.
const URL = "https://example.com/myapp.php?foo=1&bar=2"
const FIELDS = {
  To: "+18005551212",
  From: "+14158675310",
  Digits: "1234",
  Caller: "+14158675310",
  CallSid: "CA1234567890ABCDE",
}
const SIGNATURE = "L/OH5YylLD5NRKLltdqwSvS0BnU="

test("matches the published vector", () => {
  expect(calculateCallbackSignature("12345", URL, FIELDS)).toBe(SIGNATURE)
})

test("accepts the published signature", () => {
  expect(isSignatureValid(SIGNATURE, "12345", URL, FIELDS)).toBe(true)
})

test.each([
  ["key", "54321", URL, FIELDS],
  ["query", "12345", `${URL}0`, FIELDS],
  ["field", "12345", URL, { ...FIELDS, Digits: "1235" }],
])("rejects the published signature with another %s", (_part, key, url, fields) => {
  expect(isSignatureValid(SIGNATURE, key, url, fields)).toBe(false)
})
