import { MAX_CONVERSATION_LENGTH, reviewFormSchema } from "@wythe/domain/extraction"
import fc from "fast-check"
import { expect, test } from "vitest"

import { CASE_COMPANY, readCases, scoreExtraction } from "../../scripts/extraction/cases"
import { extractLead } from "./extract-lead"

const CASES = ["conversations", "variations"].flatMap((name) =>
  readCases(new URL(`fixtures/${name}.jsonl`, import.meta.url)),
)
const mixedLinesArbitrary = fc
  .array(fc.constantFrom(...CASES.flatMap(({ text }) => text.split("\n"))), { maxLength: 12 })
  .map((lines) => lines.join("\n"))

test.each(CASES)("extracts every field of $id", async (labelledCase) => {
  const extraction = await extractLead(labelledCase.text, CASE_COMPANY)

  const results = scoreExtraction(labelledCase, extraction)

  expect(results.filter(({ outcome }) => outcome !== "correct")).toEqual([])
})

test("puts access details in the notes", async () => {
  const { notes } = await extractLead("Our patio has sunk. Gate code 4418", CASE_COMPANY)

  expect(notes).toBe("Gate code 4418")
})

test("leaves the name and the address out of the work request", async () => {
  const text = "This is Ana Ruiz. The stoop is cracked at 12 Oak St, Media, PA 19063"

  expect((await extractLead(text, CASE_COMPANY)).workRequest).toBe("The stoop is cracked")
})

test("reads Windows line endings like any other", async () => {
  const text = "Name: Ana Ruiz\nAddress: 12 Oak St\nCity: Media"

  const extraction = await extractLead(text.replaceAll("\n", "\r\n"), CASE_COMPANY)

  expect(extraction).toEqual(await extractLead(text, CASE_COMPANY))
})

test("returns no detail of the company for any mix of lines", async () => {
  await fc.assert(
    fc.asyncProperty(mixedLinesArbitrary, async (text) => {
      const { name, phoneE164, email, address } = await extractLead(text, CASE_COMPANY)

      expect([name, phoneE164, email, address].join()).not.toMatch(
        /Kowalski|Ortiz|2155550100|keystone|40 Kiln/i,
      )
    }),
    { seed: 1, numRuns: 300 },
  )
})

test.each(["brick ", "Our wall is cracked. ", "this is Tom ", "12 Oak St\nZip: 1\n"])(
  "returns values that the review form accepts for %j repeated up to the limit",
  async (unit) => {
    const text = unit.repeat(MAX_CONVERSATION_LENGTH / unit.length)
    const { address, workRequest, notes, name } = await extractLead(text, CASE_COMPANY)

    const result = reviewFormSchema.safeParse({
      name: name ?? "",
      phone: "6105550142",
      email: "",
      address: address ?? "",
      workRequest: workRequest ?? "",
      notes: notes ?? "",
    })

    expect(result.error).toBeUndefined()
  },
)
