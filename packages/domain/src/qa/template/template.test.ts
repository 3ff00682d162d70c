import { createHash } from "node:crypto"

import { expect, test } from "vitest"

import { CURRENT_QA_TEMPLATE, findQaTemplate, getQaTemplate, QA_PARTS } from "."
import { formatMeasurement } from "../measure"

const { items, sections } = CURRENT_QA_TEMPLATE

test("has 46, 72, 71 and 30 items in Parts I to IV", () => {
  const itemCounts = QA_PARTS.map((part) => items.filter((item) => item.part === part).length)

  expect(itemCounts).toEqual([46, 72, 71, 30])
})

test("numbers items straight through each part", () => {
  const tolerances = sections.find((section) => section.title === "Tolerances")

  expect(tolerances?.items[0]).toMatchObject({ code: "II-35", sortOrder: 81 })
})

test("words every item differently", () => {
  expect(new Set(items.map((item) => item.text)).size).toBe(219)
})

test("gives every item a hint of at most 80 characters", () => {
  expect(items.filter(({ hint }) => hint.length === 0 || hint.length > 80)).toEqual([])
})

test("states the limit of each measured item in its hint", () => {
  const mismatchedItems = items.filter(({ hint, measure }) => {
    const bound = measure?.limit.max ?? measure?.limit.min
    return measure && !hint.includes(formatMeasurement(bound ?? NaN, measure))
  })

  expect(mismatchedItems).toEqual([])
})

test("keeps the wording and limits of version 1, which signed records cite", () => {
  const content = getQaTemplate(1).items.map(({ code, text, hint, measure }) => [
    code,
    text,
    hint,
    measure,
  ])

  const hash = createHash("sha256").update(JSON.stringify(content)).digest("hex")

  expect(hash.slice(0, 16)).toMatchInlineSnapshot(`"2c8a13baacc5ca6e"`)
})

test("finds no template for an unknown version", () => {
  expect(findQaTemplate(999)).toBeUndefined()
})
