import fc from "fast-check"
import { describe, expect, test } from "vitest"

import * as qa from "."

const template = qa.CURRENT_QA_TEMPLATE
const getItem = (code: string) => template.itemsByCode.get(code) as qa.QaItem
const getMeasure = (code: string) => getItem(code).measure as qa.QaMeasure

function buildAuthored(id: string, minute: number) {
  const createdAt = new Date(Date.UTC(2027, 0, 4, 8, minute)).toISOString()
  return { id, createdBy: "user", createdByName: "Inspector", createdAt }
}

function buildAnswer(
  itemCode: string,
  value: qa.QaResult | null,
  minute = 0,
  fields = {},
): qa.QaEdit {
  const authored = buildAuthored(`${itemCode}@${minute}`, minute)
  const change = { field: "result", value } as const
  return { ...authored, itemCode, change, replacedEditId: null, revision: 1, ...fields }
}

function buildDiscrepancy(id: string, minute: number) {
  const fields = { description: "Joint too wide", location: "", correctiveAction: "" }
  return { ...buildAuthored(id, minute), itemCode: "II-36", ...fields }
}

function buildResolution(discrepancyId: string, resolved: boolean, minute: number) {
  return {
    ...buildAuthored(`resolution@${minute}`, minute),
    discrepancyId,
    action: "Relaid",
    resolved,
  }
}

/** A record that can close, plus `additions`. */
function buildRecord({
  edits = [],
  ...additions
}: Partial<qa.QaRecordState> = {}): qa.QaRecordState {
  return {
    templateVersion: 1,
    revision: 1,
    edits: [...template.items.map((item) => buildAnswer(item.code, "pass")), ...edits],
    discrepancies: [],
    resolutions: [],
    events: [],
    approvals: qa.QA_APPROVAL_KINDS.map((kind) => ({
      ...buildAuthored(kind, 1),
      kind,
      signerName: "Signer",
      revision: 1,
    })),
    ...additions,
  }
}

const listBlockerMessages = (additions?: Partial<qa.QaRecordState>) =>
  qa.listCloseBlockers(buildRecord(additions)).map((blocker) => blocker.message)

describe("progress", () => {
  test.each([
    [0, 0],
    [10, 5],
    [218, 99],
    [219, 100],
  ])("reads %d of 219 as %d percent", (answeredCount, expectedPercent) => {
    expect(qa.calculatePercent({ answeredCount, itemCount: 219 })).toBe(expectedPercent)
  })

  test("does not count a cleared answer", () => {
    const responses = qa.mergeEdits([buildAnswer("I-1", "pass"), buildAnswer("I-1", null, 1)])

    expect(qa.calculateQaProgress(template.items, responses).answeredCount).toBe(0)
  })

  test("continues from the first item when no later item is unanswered", () => {
    const responses = qa.mergeEdits([buildAnswer("I-1", "pass")])

    expect(qa.findNextUnansweredItem(template.items, responses, "IV-30")?.code).toBe("I-2")
  })
})

describe("mergeEdits", () => {
  test("merges the result and the note of an item separately", () => {
    const note = buildAnswer("I-1", null, 5, { change: { field: "note", value: "Rev. C" } })

    const response = qa.mergeEdits([note, buildAnswer("I-1", "fail", 1)]).get("I-1")

    expect(response).toMatchObject({ result: "fail", note: "Rev. C" })
  })

  test("gives the same responses for any order of edits, ties included", () => {
    const edits = fc
      .array(fc.tuple(fc.constantFrom("I-1", "I-2"), fc.constantFrom(...qa.QA_RESULTS), fc.nat(3)))
      .map((rows) => rows.map((row, index) => buildAnswer(...row, { id: `edit-${index}` })))
    const orders = edits.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    )

    fc.assert(
      fc.property(orders, ([list, shuffledList]) => {
        expect(qa.mergeEdits(shuffledList)).toEqual(qa.mergeEdits(list))
      }),
      { seed: 219 },
    )
  })
})

describe("listOverriddenEdits", () => {
  const failure = buildAnswer("I-1", "fail", 1)

  test("lists an edit that a later author had not seen", () => {
    expect(qa.listOverriddenEdits([failure, buildAnswer("I-1", "pass", 2)])).toEqual([failure])
  })

  test("omits an edit that was replaced knowingly", () => {
    const correction = buildAnswer("I-1", "pass", 2, { replacedEditId: failure.id })

    expect(qa.listOverriddenEdits([failure, correction])).toEqual([])
  })

  test("omits an edit that lost to the same value", () => {
    expect(qa.listOverriddenEdits([failure, buildAnswer("I-1", "fail", 2)])).toEqual([])
  })
})

describe("listCloseBlockers", () => {
  const edits = [buildAnswer("II-36", "fail", 10)]
  const discrepancies = [buildDiscrepancy("first", 11)]
  const resolutions = [buildResolution("first", true, 12)]
  const secondFailure = [
    ...edits,
    buildAnswer("II-36", "pass", 13),
    buildAnswer("II-36", "fail", 14),
  ]

  test("is empty for an answered and approved record", () => {
    expect(listBlockerMessages()).toEqual([])
  })

  test("names the only unanswered item", () => {
    expect(listBlockerMessages({ edits: [buildAnswer("IV-30", null, 1)] })).toEqual([
      "IV-30 is unanswered",
    ])
  })

  test("requires both approvals", () => {
    expect(listBlockerMessages({ approvals: [] })).toEqual([
      "QC approval is missing",
      "Owner approval is missing",
    ])
  })

  test("requires an Exhibit A entry for a Fail", () => {
    expect(listBlockerMessages({ edits })).toEqual(["II-36 needs an Exhibit A entry"])
  })

  test("requires a resolution even when the answer became Pass", () => {
    expect(listBlockerMessages({ discrepancies })).toEqual(["A-1 is not resolved in Exhibit B"])
  })

  test("accepts a Fail whose discrepancy is resolved", () => {
    expect(listBlockerMessages({ edits, discrepancies, resolutions })).toEqual([])
  })

  test("lets the latest Exhibit B entry decide", () => {
    const reversal = buildResolution("first", false, 20)

    expect(
      listBlockerMessages({ edits, discrepancies, resolutions: [reversal, ...resolutions] }),
    ).toEqual(["A-1 is not resolved in Exhibit B"])
  })

  test("requires a new resolution when an item fails again", () => {
    expect(listBlockerMessages({ edits: secondFailure, discrepancies, resolutions })).toEqual([
      "II-36 failed again, so A-1 needs a new resolution",
    ])
  })

  test("accepts a second Fail that has its own resolved entry", () => {
    const messages = listBlockerMessages({
      edits: secondFailure,
      discrepancies: [...discrepancies, buildDiscrepancy("second", 15)],
      resolutions: [...resolutions, buildResolution("second", true, 16)],
    })

    expect(messages).toEqual([])
  })
})

describe("listUnapprovedChanges", () => {
  test("is empty when nothing changed after the approvals", () => {
    expect(qa.listUnapprovedChanges(buildRecord())).toEqual([])
  })

  test("names a changed answer with its approved value", () => {
    const record = buildRecord({
      revision: 2,
      edits: [buildAnswer("I-2", "na", 5, { revision: 2 })],
    })

    expect(qa.listUnapprovedChanges(record)).toEqual(["I-2: N/A (was Pass)"])
  })
})

describe("measurements", () => {
  test.each([
    ["II-36", "3/4", "pass"],
    ["II-36", "7/8", "fail"],
    ["II-40", "0", "pass"],
    ["II-69", `5' 4"`, "pass"],
    ["II-69", "6", "fail"],
    ["II-15", "38°F", "fail"],
    ["III-20", "33", "pass"],
  ])("proposes for %s, measured as %s, the result %s", (itemCode, text, expectedResult) => {
    const measurement = qa.parseMeasurement(text, getMeasure(itemCode))

    const result = measurement.isValid && qa.proposeResult(measurement.value, getMeasure(itemCode))

    expect(result).toBe(expectedResult)
  })

  test("prefills a discrepancy with the measurement and its limit", () => {
    const edit = buildAnswer("II-36", null, 0, { change: { field: "measurement", value: 0.875 } })

    const description = qa.draftDiscrepancyDescription(
      getItem("II-36"),
      qa.mergeEdits([edit]).get("II-36"),
    )

    expect(description).toContain("Measured ⅞ in. · allowed ⅛ to ¾ in.")
  })
})

test.each([
  ["repointing", 96],
  ["chimney", 53],
  ["blockWall", 42],
  ["veneer", 61],
  [null, 0],
] as const)("starts a %s job with %d items marked N/A", (jobType, expectedCount) => {
  expect(
    qa.createPresetEdits({ id: "record", templateVersion: 1, jobType }, buildAuthored("", 0)),
  ).toHaveLength(expectedCount)
})

describe("signatureSchema", () => {
  const dot = qa.startStroke("", { x: 10.4, y: 20 })

  test("accepts a stroke that left the box while it was drawn", () => {
    expect(qa.signatureSchema.parse(qa.extendStroke(dot, { x: 900, y: -5 }))).toBe(
      "M10 20L10 20L600 0",
    )
  })

  test.each(["", dot, "M0 0L999 999", "M0 0C1 1 2 2 90 90"])("refuses %j", (path) => {
    expect(qa.signatureSchema.safeParse(path).success).toBe(false)
  })
})
