import { randomUUID } from "node:crypto"

import { listOverriddenEdits } from "@wythe/domain/qa"
import { addHours } from "date-fns"
import fc from "fast-check"
import { expect, test } from "vitest"

import { createTestCompany, requireSuccess } from "../../test/client"
import { buildAnswer, createOpenRecord, createQaRecord, type TestQaRecord } from "../../test/qa"

const CLOCK_OFFSET_HOURS = [24, -1, 0]

/** Sends `edit`, made `hoursAgo` in real time, from the device with the clock `deviceIndex`. */
function sendFromDevice(record: TestQaRecord, deviceIndex: number, hoursAgo: number, edit: object) {
  const deviceTime = addHours(Date.now(), CLOCK_OFFSET_HOURS[deviceIndex] ?? 0)
  const editedAt = addHours(deviceTime, -hoursAgo).toISOString()
  return requireSuccess(
    record.sendEdits([{ ...edit, editedAt }], { "x-sent-at": deviceTime.toISOString() }),
  )
}

async function listValues(record: TestQaRecord) {
  const responses: Record<string, unknown>[] = await record.listResponses()
  return responses.map(({ itemCode, result, note, measurement }) => ({
    itemCode,
    result,
    note,
    measurement,
  }))
}

test("counts answered items in the summary", async () => {
  const record = await createOpenRecord()

  const response = await record.sendEdits([buildAnswer("I-1", "pass"), buildAnswer("I-2", "fail")])

  expect(response.body).toMatchObject({ answeredCount: 2, itemCount: 219, unresolvedCount: 1 })
})

test("ignores an edit that it already has", async () => {
  const record = await createOpenRecord()
  const edit = buildAnswer("I-1", "pass")
  await record.sendEdits([edit])

  await record.sendEdits([edit])

  expect(await record.getDetail()).toMatchObject({ revision: 1, edits: [{ id: edit.id }] })
})

test.each([
  ["an unknown item", buildAnswer("V-1", "pass")],
  ["an unknown result", buildAnswer("I-1", "maybe")],
  [
    "a measurement of an item without a limit",
    buildAnswer("I-1", null, { change: { field: "measurement", value: 1 } }),
  ],
  [
    "a negative length",
    buildAnswer("II-36", null, { change: { field: "measurement", value: -1 } }),
  ],
])("refuses %s", async (_description, edit) => {
  const record = await createOpenRecord()

  expect((await record.sendEdits([edit])).body.code).toBe("validation_failed")
})

test.each([
  ["first", [0, 1]],
  ["last", [1, 0]],
])(
  "lets a later Fail from a slow clock win when a fast clock's Pass arrives %s",
  async (_position, order) => {
    const record = await createOpenRecord()

    for (const deviceIndex of order)
      await sendFromDevice(
        record,
        deviceIndex,
        2 - deviceIndex,
        buildAnswer("I-1", deviceIndex === 0 ? "pass" : "fail"),
      )

    expect(await listValues(record)).toMatchObject([{ result: "fail" }])
  },
)

test("keeps a losing edit in the history, marked as overridden", async () => {
  const record = await createOpenRecord()
  const losingEdit = buildAnswer("I-1", "fail")
  await record.sendEdits([buildAnswer("I-1", "pass")], {}, record.admin)

  await sendFromDevice(record, 0, 5, losingEdit)

  expect(listOverriddenEdits((await record.getDetail()).edits)).toMatchObject([
    { id: losingEdit.id, createdBy: record.field.userId },
  ])
})

test("keeps the revision when a late edit loses", async () => {
  const record = await createOpenRecord()
  await record.sendEdits([buildAnswer("I-1", "pass")])

  await sendFromDevice(record, 0, 5, buildAnswer("I-1", "fail"))

  expect((await record.getDetail()).revision).toBe(1)
})

test("lets an edit win over the one it replaces, even when its corrected time is earlier", async () => {
  const record = await createOpenRecord()
  const firstEdit = buildAnswer("I-1", "pass")
  await record.sendEdits([firstEdit])

  await sendFromDevice(record, 0, 1, buildAnswer("I-1", "fail", { replacedEditId: firstEdit.id }))

  expect(await listValues(record)).toMatchObject([{ result: "fail" }])
})

test("caps an edit's time at the server's time", async () => {
  const record = await createOpenRecord()

  await sendFromDevice(record, 0, -48, buildAnswer("I-1", "pass"))

  const [response] = await record.listResponses()
  expect(Date.parse(response.updatedAt)).toBeLessThanOrEqual(Date.now())
})

test(
  "gives the same record for any arrival order of edits from three devices",
  { timeout: 300_000 },
  async () => {
    const company = await createTestCompany()
    const change = fc.oneof(
      fc.record({
        field: fc.constant("result"),
        value: fc.constantFrom("pass", "fail", "na", null),
      }),
      fc.record({
        field: fc.constant("note"),
        value: fc.constantFrom("", "North wall", "Recheck"),
      }),
      fc.record({ field: fc.constant("measurement"), value: fc.constantFrom(0.375, 0.875, null) }),
    )
    const editsInRealOrder = fc
      .array(
        fc.record({ deviceIndex: fc.nat(2), itemCode: fc.constantFrom("II-35", "II-36"), change }),
        { minLength: 4, maxLength: 9 },
      )
      .map((edits) => edits.map((edit, index) => ({ ...edit, hoursAgo: edits.length - index })))
    const arrivalOrders = editsInRealOrder.chain((edits) =>
      fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
    )

    await fc.assert(
      fc.asyncProperty(arrivalOrders, async (orders) => {
        const outcomes = []
        for (const edits of orders) {
          const record = await createQaRecord(company)
          for (const { deviceIndex, hoursAgo, ...edit } of edits)
            await sendFromDevice(record, deviceIndex, hoursAgo, { ...edit, id: randomUUID() })
          const { answeredCount, unresolvedCount } = await record.getDetail()
          outcomes.push({ answeredCount, unresolvedCount, values: await listValues(record) })
        }
        expect(outcomes[1]).toEqual(outcomes[0])
      }),
      { seed: 219, numRuns: 20 },
    )
  },
)
