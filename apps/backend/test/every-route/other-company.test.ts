import fc from "fast-check"
import { beforeAll, expect, test } from "vitest"

import { createTestCompany } from "../client"
import { waitForJobs } from "../server"
import { hashCompanyRows, listIdsByTable, listTablesThatMention } from "./company-rows"
import {
  generateRequests,
  listBodyIds,
  listPathIds,
  NEW_ID_FIELD_PATTERN,
  newIdArbitrary,
  type Operation,
  operations,
  sendGeneratedRequest,
} from "./operations"

const REQUEST_COUNT = 25

const memberOperations = operations.filter((operation) => Array.isArray(operation["x-roles"]))
const operationsWithPathId = memberOperations.filter(({ path }) => /\{(id|\w+Id)\}/.test(path))
const operationsWithBodyId = memberOperations.filter(({ requestBody }) =>
  /"\w+Ids?":/.test(JSON.stringify(requestBody ?? {})),
)

let company: Awaited<ReturnType<typeof createTestCompany>>
let otherCompany: typeof company
let ownIds: Map<string, string[]>
let otherIds: Map<string, string[]>

beforeAll(async () => {
  company = await createTestCompany({ seed: "sample" })
  otherCompany = await createTestCompany({ seed: "sample" })
  await waitForJobs(company.server)
  ownIds = await listIdsByTable(company.server, company.companyId)
  otherIds = await listIdsByTable(company.server, otherCompany.companyId)
}, 180_000)

async function sendRequests(
  operation: Operation,
  pathIds: Map<string, string[]>,
  bodyIds: Map<string, string[]>,
) {
  const requests = generateRequests(operation, REQUEST_COUNT, {
    isHostile: false,
    getPathId: (name) => fc.constantFrom(...listPathIds(operation, name, pathIds)),
    getBodyId: (name) =>
      NEW_ID_FIELD_PATTERN.test(name)
        ? newIdArbitrary
        : fc.constantFrom(...listBodyIds(name, bodyIds)),
  })
  const outcomes = new Set<string>()
  for (const request of requests) {
    const response = await sendGeneratedRequest(company.admin, operation, request)
    if (response.body?.code !== "validation_failed")
      outcomes.add(response.body?.code ?? `status ${response.status}`)
  }
  return [...outcomes]
}

test.each(operationsWithPathId)(
  "$title answers not_found for another company's id",
  async (operation) => {
    expect(await sendRequests(operation, otherIds, ownIds)).toEqual(["not_found"])
  },
)

test.each(operationsWithBodyId)(
  "$title stores no reference to another company's row",
  async (operation) => {
    const outcomes = await sendRequests(operation, ownIds, otherIds)

    expect(outcomes).not.toEqual([])
    expect(
      await listTablesThatMention(company.server, company.companyId, [...otherIds.values()].flat()),
    ).toEqual([])
  },
)

test("no request with another company's ids changes that company's rows", async () => {
  const hashesBefore = await hashCompanyRows(company.server, otherCompany.companyId)

  for (const operation of new Set([...operationsWithPathId, ...operationsWithBodyId]))
    await sendRequests(operation, otherIds, otherIds)

  expect(await hashCompanyRows(company.server, otherCompany.companyId)).toEqual(hashesBefore)
}, 300_000)
