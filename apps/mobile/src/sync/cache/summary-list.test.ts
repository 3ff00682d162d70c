import fc from "fast-check"

import { compareByLastActivity } from "../entities/define"
import { createSummaryList } from "./summary-list"

const changeArbitrary = fc.record({
  id: fc.constantFrom("a", "b", "c", "d", "e", "f"),
  lastActivityAt: fc.option(fc.constantFrom("1", "2", "3"), { nil: undefined }),
  isRead: fc.boolean(),
})

test("equals a full sort after any sequence of changes and reads", () => {
  const property = fc.property(fc.array(changeArbitrary, { maxLength: 40 }), (changes) => {
    const list = createSummaryList(compareByLastActivity, (_id, summary) => summary)
    const expectedRowsById = new Map()

    for (const { id, lastActivityAt, isRead } of changes) {
      const row = lastActivityAt === undefined ? undefined : { id, lastActivityAt }
      list.setServerRow(id, row)
      expectedRowsById.set(id, row)
      if (isRead) list.getRows()
    }

    expect(list.getRows()).toEqual(
      [...expectedRowsById.values()].filter(Boolean).sort(compareByLastActivity),
    )
  })

  fc.assert(property, { seed: 1, numRuns: 200 })
})
