import fc from "fast-check"
import { beforeAll, expect, test } from "vitest"

import { createLogin } from "../../dev/seed/logins"
import { rateLimits } from "../../src/http/tables"
import { createClient, createTestCompany } from "../client"
import { listIdsByTable } from "./company-rows"
import {
  generateRequests,
  listBodyIds,
  listPathIds,
  NEW_ID_FIELD_PATTERN,
  newIdArbitrary,
  operations,
  sendGeneratedRequest,
} from "./operations"

const REQUEST_COUNT = Number(process.env.GENERATED_REQUEST_COUNT ?? 40)

// Deletions come last, so that the other routes find the seeded rows.
const sortedOperations = operations.toSorted(
  (first, second) => Number(first.method === "DELETE") - Number(second.method === "DELETE"),
)

let company: Awaited<ReturnType<typeof createTestCompany>>

beforeAll(async () => {
  company = await createTestCompany({ seed: "sample" })
}, 180_000)

/** A new admin for each route, since some routes end the session or change the role of their caller. */
async function createAdminClient(index: number) {
  const { dependencies } = company.server
  await dependencies.database.delete(rateLimits)
  const login = await createLogin(
    dependencies,
    company.companyId,
    "admin",
    `admin${index}@generated.example`,
  )
  return createClient(company.server, login.token)
}

test.for(sortedOperations)(
  "$title answers valid and invalid requests without a server error",
  { timeout: 300_000 },
  async (operation) => {
    const ids = await listIdsByTable(company.server, company.companyId)
    const client = await createAdminClient(sortedOperations.indexOf(operation))
    const requests = generateRequests(operation, REQUEST_COUNT, {
      isHostile: true,
      getPathId: (name) => fc.constantFrom(...listPathIds(operation, name, ids)),
      getBodyId: (name) =>
        fc.oneof(
          { arbitrary: fc.constantFrom(...listBodyIds(name, ids)), weight: 1 },
          { arbitrary: newIdArbitrary, weight: NEW_ID_FIELD_PATTERN.test(name) ? 4 : 0 },
        ),
    })

    const failedRequests: string[] = []
    for (const request of requests) {
      const response = await sendGeneratedRequest(client, operation, request)
      if (response.status === 500) failedRequests.push(JSON.stringify(request).slice(0, 500))
    }

    expect(failedRequests).toEqual([])
  },
)
